import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DigitsPad } from '@/components/cards/DigitsEntry';
import { ConfirmFooter } from '@/components/counter/ConfirmFooter';
import { CommitButton, Pane } from '@/components/ui';
import { changes } from '@/lib/api/calls';
import { planLink } from '@/lib/counter/errandPlans';
import { last4Of, type OnCard } from '@/lib/counter/plans';
import { COUNTER_KEYS, send, useCounter } from '@/lib/counter/store';
import { useKeyTarget } from '@/lib/reader/useKeyTarget';
import { useChange } from '@/lib/writes/useChange';
import { StepHeading } from './StepHeading';

/** It lies under the keypad, so it takes no tap while a number is being typed. */
function RemoveButton({ on, isTyping }: { on: OnCard; isTyping: boolean }): ReactElement {
  const { t } = useTranslation();
  const { submit, busy, blocked } = useChange();

  async function remove(): Promise<void> {
    const change = changes.linkPhone(on.cardNumber, { phone: null, entry: on.entry });
    const message = await submit(change, { what: t('afterSale.phone.removing', last4Of(on)) });
    if (message) send({ type: 'refused', message });
  }

  return (
    <CommitButton
      look="outlined"
      label={t('afterSale.phone.remove')}
      disabled={isTyping || blocked !== null}
      busy={busy}
      onPress={remove}
    />
  );
}

export function PhonePane({ on }: { on: OnCard }): ReactElement {
  const { t } = useTranslation();
  const digits = useCounter(({ entry }) => entry.digits);
  const isLinked = Boolean(on.card.accountId);
  // As for a lookup, but Enter sends nothing.
  useKeyTarget({ ...COUNTER_KEYS.scans, field: COUNTER_KEYS.phone.field });
  return (
    <Pane footer={<ConfirmFooter plan={planLink(on, digits)} />}>
      <StepHeading title={t(isLinked ? 'afterSale.phone.change' : 'afterSale.errands.phone')} />
      <DigitsPad of="phone" />
      {isLinked && <RemoveButton on={on} isTyping={digits !== ''} />}
    </Pane>
  );
}
