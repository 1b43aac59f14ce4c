import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Notice, Panel } from '@/components/ui';
import { useSession } from '@/lib/session/workplace';
import { palette, useFormFactor } from '@/lib/theme';
import { useKeepEndInView } from '@/lib/theme/useKeepEndInView';
import { useHasUnsettled } from '@/lib/writes/useHasUnsettled';
import { SignInForm } from './SignInForm';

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

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { wide } = useFormFactor();
  const { top, bottom } = useSafeAreaInsets();
  const endedBecause = useSession((session) => session.endedBecause);
  const inDoubt = useHasUnsettled();
  const scroller = useKeepEndInView();
  return (
    <KeyboardAvoidingView role="main" behavior="padding" className="flex-1 bg-accent-tint">
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={`grow items-center justify-center px-4 ${wide ? 'flex-row gap-20' : 'gap-6'}`}
        contentContainerStyle={{ paddingTop: top + 16, paddingBottom: bottom + 16 }}
      >
        <Brand wide={wide} />
        <Panel className="w-full max-w-md">
          <AppText role="heading" aria-level={2} size="title" strong>
            {t('signIn.title')}
          </AppText>
          {endedBecause !== null && (
            <Notice tone="caution" text={endedBecause} advice={t('signIn.shiftStaysOpen')} />
          )}
          {inDoubt && <Notice text={t('signIn.inDoubt')} advice={t('signIn.inDoubtAdvice')} />}
          <SignInForm />
        </Panel>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
