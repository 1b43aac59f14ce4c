import type { CardInputRefusal } from '@giftcards/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Wobble } from '@/components/ui';
import { useTill } from '@/lib/session/till';

/** Why an entry is not a card, and what to do next. */
export function CardFault({
  fault,
}: {
  fault: { refuse: CardInputRefusal } | null;
}): ReactElement | null {
  const { t } = useTranslation();
  const { name } = useTill().program;
  if (!fault) return null;
  return (
    <Wobble cause={fault}>
      <Notice
        text={t(`cardInput.${fault.refuse}`)}
        advice={t(`cardAdvice.${fault.refuse}`, { name })}
      />
    </Wobble>
  );
}
