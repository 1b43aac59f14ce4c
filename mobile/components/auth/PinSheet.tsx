import { pinObstacle } from '@giftcards/rules';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, Notice, Sheet, Wobble } from '@/components/ui';
import { calls } from '@/lib/api/calls';
import { sendAsUser } from '@/lib/session/session';
import { refreshWorkplace } from '@/lib/session/workplaceSync';
import { useAttempt } from '@/lib/session/useAttempt';
import { AttemptProblem } from './AttemptProblem';
import { PasswordField, usePassword } from './PasswordField';
import { PinPad, usePinDraft } from './PinPad';

/** A new PIN, twice, and then the password that vouches for it. */
export function PinSheet({ onClose }: { onClose: (isSet: boolean) => void }): ReactElement {
  const { t } = useTranslation();
  const draft = usePinDraft();
  const password = usePassword();
  const attempt = useAttempt();
  const [given, setGiven] = useState<string[]>([]);
  const [slip, setSlip] = useState<{ message: string } | null>(null);
  const [pin, repeated] = given;
  const stage = pin === undefined ? 'choose' : repeated === undefined ? 'repeat' : 'vouch';

  function next(): void {
    const digits = draft.take();
    if (digits === null) return;
    const message =
      pin === undefined ? pinObstacle(digits) : digits === pin ? null : t('pin.differs');
    setSlip(message === null ? null : { message });
    setGiven(message === null ? [...given, digits] : []);
  }

  async function save(): Promise<void> {
    if (pin === undefined || password.value === '') return;
    const request = calls.setPin({ pin, password: password.value });
    if (!(await attempt.run(() => sendAsUser(request)))) return;
    await refreshWorkplace(sendAsUser);
    onClose(true);
  }

  const footer =
    stage === 'vouch' ? (
      <>
        <AttemptProblem attempt={attempt} />
        <ActionButton
          large
          label={t('pin.save')}
          busy={attempt.busy}
          disabled={password.value === '' || attempt.throttled}
          onPress={save}
        />
      </>
    ) : (
      <Wobble cause={slip}>
        <Notice steady tone={slip ? 'danger' : 'neutral'} text={slip?.message ?? t('pin.advice')} />
      </Wobble>
    );

  return (
    <Sheet title={t(`pin.stage.${stage}`)} onCancel={() => onClose(false)} footer={footer}>
      {stage === 'vouch' ? (
        <PasswordField first text={password} onEnter={save} />
      ) : (
        <PinPad key={stage} draft={draft} onWhole={next} onEnter={next} />
      )}
    </Sheet>
  );
}
