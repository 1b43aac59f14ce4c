import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardFace } from '@/components/cards/CardFace';
import { CardSearch } from '@/components/cards/CardSearch';
import { ConfirmFooter } from '@/components/counter/ConfirmFooter';
import { CounterKeys } from '@/components/counter/CounterKeys';
import { Remark } from '@/components/counter/Remark';
import { Loaded } from '@/components/shell/Loaded';
import { ActionButton, AppText, Pane } from '@/components/ui';
import { planReplace } from '@/lib/counter/errandPlans';
import type { Errand } from '@/lib/counter/errands';
import type { OnCard } from '@/lib/counter/plans';
import { send } from '@/lib/counter/store';
import { useCard } from '@/lib/reads/cards';
import { ReasonChips } from './ReasonChips';
import { StepHeading } from './StepHeading';

const REASONS = ['lost', 'stolen', 'worn'] as const;

interface Props {
  on: OnCard;
  errand: Extract<Errand, { kind: 'replace' }>;
}

function NewCard({ on, errand, number }: Props & { number: string }): ReactElement {
  const { t } = useTranslation();
  const read = useCard(number);
  const fresh = read.data && { ...read.data, number, revision: read.data.recent.length };
  return (
    <Pane
      footer={fresh ? <ConfirmFooter plan={planReplace(on, fresh, errand.reason)} /> : <Remark />}
    >
      <CounterKeys to="scans" />
      <StepHeading title={t('afterSale.replace.newCard')} />
      <Loaded read={read}>{(card) => <CardFace card={card} pointsFirst={false} />}</Loaded>
      <AppText strong>{t('afterSale.replace.why')}</AppText>
      <ReasonChips
        reasons={REASONS.map((key) => t(`afterSale.replace.reasons.${key}`))}
        value={errand.reason}
        onChange={(reason) => send({ type: 'errand', errand: { ...errand, reason } })}
      />
      <ActionButton
        look="outlined"
        icon={ScanLine}
        label={t('afterSale.replace.otherCard')}
        onPress={() => send({ type: 'errand', errand: { ...errand, fresh: null } })}
      />
    </Pane>
  );
}

/** The search for the new card; then that card, a reason and Confirm. */
export function ReplacePane({ on, errand }: Props): ReactElement {
  const { t } = useTranslation();
  return errand.fresh === null ? (
    <CardSearch inHand heading={<StepHeading title={t('afterSale.replace.present')} />} />
  ) : (
    <NewCard on={on} errand={errand} number={errand.fresh} />
  );
}
