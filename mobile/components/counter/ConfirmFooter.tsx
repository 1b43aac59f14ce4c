import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CommitButton, Notice } from '@/components/ui';
import type { Plan } from '@/lib/counter/plans';
import { send } from '@/lib/counter/store';
import { useChosenStore } from '@/lib/session/workplace';
import { useChange } from '@/lib/writes/useChange';
import { Remark } from './Remark';

interface Props {
  plan: Plan;
  label?: string;
  /** The counter knows nothing of this step, so a refusal is kept here and not as its notice. */
  awayFromCounter?: boolean;
}

/** What `plan` would do, and the one button that does it. */
export function ConfirmFooter({ plan, label, awayFromCounter }: Props): ReactElement {
  const { t } = useTranslation();
  const { submit, busy, blocked, refusal } = useChange();
  const [tried, setTried] = useState<string>();
  const store = useChosenStore();
  const obstacle = store?.active === false ? t('banners.inactive', { store: store.name }) : blocked;
  const { note, tone, offer }: Plan = obstacle === null ? plan : { note: obstacle, tone: 'danger' };

  async function confirm(): Promise<void> {
    setTried(offer?.label);
    const message =
      offer && (await submit(offer.change, { what: `${offer.label} ${offer.detail}` }));
    if (message && !awayFromCounter) send({ type: 'refused', message });
  }

  return (
    <>
      {!awayFromCounter ? (
        <Remark usual={{ text: note, tone }} />
      ) : refusal === null || tried !== offer?.label ? (
        <Notice steady text={note} tone={tone} />
      ) : (
        <Notice steady text={refusal} advice={t('writes.nothingChanged')} />
      )}
      <CommitButton
        large
        label={offer?.label ?? label ?? t('common.confirm')}
        detail={offer?.detail}
        disabled={!offer}
        busy={busy}
        onPress={confirm}
      />
    </>
  );
}
