import Gift from 'lucide-react-native/icons/gift';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Notice, Panel } from '@/components/ui';
import { useTimesLeftAlone } from '@/lib/platform/activity';
import { usePeople } from '@/lib/session/people';
import { useSession } from '@/lib/session/workplace';
import { palette, useFormFactor } from '@/lib/theme';
import { useKeepEndInView } from '@/lib/theme/useKeepEndInView';
import { useHasUnsettled } from '@/lib/writes/useHasUnsettled';
import { PeopleList } from './PeopleList';
import { SignInForm } from './SignInForm';
import { UnlockPane } from './UnlockPane';

const FORGET_AFTER_MS = 60_000;

function Brand({ wide }: { wide: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className={wide ? 'w-96 gap-4' : 'flex-row items-center gap-4'}>
      <View
        className={`items-center justify-center rounded-3xl bg-accent-bright ${wide ? 'h-24 w-24' : 'h-16 w-16'}`}
      >
        <Gift color={palette.paper} size={wide ? 52 : 34} />
      </View>
      <View className="shrink">
        <AppText role="heading" aria-level={1} size={wide ? 'hero' : 'title'} strong>
          {t('app.name')}
        </AppText>
        <AppText size={wide ? 'lead' : 'small'} colour="ink-soft">
          {t('app.promise')}
        </AppText>
      </View>
    </View>
  );
}

/** Also the lock screen: the people signed in on this tablet then stand where the brand does. */
function WaysIn(): ReactElement {
  const { t } = useTranslation();
  const { wide } = useFormFactor();
  const { top, bottom } = useSafeAreaInsets();
  const endedBecause = useSession((session) => session.endedBecause);
  const inDoubt = useHasUnsettled();
  const scroller = useKeepEndInView();
  const people = usePeople();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const chosen = people.find(({ id }) => id === chosenId);
  const isLocked = people.length > 0;
  const edges = { paddingTop: top + 8, paddingBottom: bottom + 8 };

  return (
    <KeyboardAvoidingView role="main" behavior="padding" className="flex-1 bg-accent-tint">
      {chosen ? (
        <View className="flex-1 px-4" style={edges}>
          <UnlockPane person={chosen} onBack={() => setChosenId(null)} />
        </View>
      ) : (
        <ScrollView
          ref={scroller}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName={`grow items-center justify-center px-4 ${wide ? 'flex-row gap-12' : 'gap-6'}`}
          contentContainerStyle={edges}
        >
          {isLocked ? (
            <PeopleList people={people} onChoose={({ id }) => setChosenId(id)} />
          ) : (
            <Brand wide={wide} />
          )}
          <Panel className="w-full max-w-md shrink">
            <AppText role="heading" aria-level={2} size="title" strong>
              {t(isLocked ? 'lock.someoneElse' : 'signIn.title')}
            </AppText>
            {endedBecause !== null && (
              <Notice tone="caution" text={endedBecause} advice={t('signIn.shiftStaysOpen')} />
            )}
            {inDoubt && <Notice text={t('signIn.inDoubt')} advice={t('signIn.inDoubtAdvice')} />}
            <SignInForm takesFocus={!isLocked} />
          </Panel>
        </ScrollView>
      )}
    </KeyboardAvoidingView>
  );
}

/** A password or PIN that someone walked away from is not left for the next person. */
export function SignInScreen(): ReactElement {
  return <WaysIn key={useTimesLeftAlone(FORGET_AFTER_MS)} />;
}
