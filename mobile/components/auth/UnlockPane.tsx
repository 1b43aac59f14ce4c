import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton, AppText, Notice, Pane, RoundButton } from '@/components/ui';
import { useHardwareBack } from '@/lib/platform/useHardwareBack';
import type { Person } from '@/lib/session/people';
import { unlock } from '@/lib/session/session';
import { useAttempt } from '@/lib/session/useAttempt';
import { AttemptProblem } from './AttemptProblem';
import { useSecretEntry } from './useSecretEntry';

export function UnlockPane({
  person,
  onBack,
}: {
  person: Person;
  onBack: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const { entry, method, isReady, send } = useSecretEntry({
    hasPin: person.hasPin,
    busy: attempt.busy,
    sendsOnEnter: true,
    onSecret: (secret) => void attempt.run(() => unlock(person, secret)),
  });
  useHardwareBack(() => {
    onBack();
    return true;
  });
  const footer = (
    <>
      {attempt.problem === null && <Notice tone="neutral" text={t(`lock.enter.${method}`)} />}
      <AttemptProblem attempt={attempt} />
      <ActionButton
        large
        label={t('lock.unlock')}
        busy={attempt.busy}
        disabled={!isReady || attempt.throttled}
        onPress={send}
      />
    </>
  );
  return (
    <Pane alone footer={footer}>
      <View className="flex-row items-center gap-3 pe-14">
        <RoundButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />
        <AppText
          role="heading"
          aria-level={1}
          size="title"
          strong
          numberOfLines={1}
          className="flex-1 text-center"
        >
          {person.name}
        </AppText>
      </View>
      {entry}
    </Pane>
  );
}
