import { reconcileShift, type PosFigures, type Shift } from '@giftcards/rules';
import Diff from 'lucide-react-native/icons/diff';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountReadout } from '@/components/gift/AmountReadout';
import { ActionButton, Keypad, Notice, RoundButton, Sheet, Touchable } from '@/components/ui';
import { changes } from '@/lib/api/calls';
import { keepPosFigures, keptPosFigures } from '@/lib/entry/posFigures';
import { useAmountDraft, type AmountDraft } from '@/lib/entry/useAmountDraft';
import { rereadShift } from '@/lib/reads/queries';
import { useTill } from '@/lib/session/till';
import type { ChangeControl } from '@/lib/writes/useChange';
import { VarianceNotice } from './VarianceNotice';

const LINES = ['posSales', 'posRedeems'] as const;
type Line = (typeof LINES)[number];

const centsOf = ({ reading }: AmountDraft): number | null =>
  'cents' in reading ? reading.cents : null;

interface Props {
  shift: Shift;
  change: ChangeControl;
  buttons: (figures: PosFigures) => ReactNode;
  onClosing: (print: boolean) => void;
}

/** The register's totals, the variance, and Close shift. */
export function Reconciliation({ shift, change, buttons, onClosing }: Props): ReactElement {
  const { t } = useTranslation();
  const owner = `${useTill().identity.user.id} ${shift.id}`;
  const kept = keptPosFigures(owner);
  const [line, setLine] = useState<Line>('posSales');
  const [scanIgnored, setScanIgnored] = useState(false);
  const [asking, setAsking] = useState(false);
  const [rereading, setRereading] = useState(false);
  const shared = {
    signed: true,
    onScan: () => setScanIgnored(true),
    onEnter: () => setLine('posRedeems'),
    onTab: () => setLine('posRedeems'),
    onEdit: () => setScanIgnored(false),
  };
  const drafts = {
    posSales: useAmountDraft({
      ...shared,
      initialCents: kept.posGiftSales,
      enabled: line === 'posSales',
    }),
    posRedeems: useAmountDraft({
      ...shared,
      initialCents: kept.posGiftRedeems,
      enabled: line === 'posRedeems',
    }),
  };
  const figures = {
    posGiftSales: centsOf(drafts.posSales),
    posGiftRedeems: centsOf(drafts.posRedeems),
  };
  useEffect(() => keepPosFigures(owner, figures));
  const [typo] = Object.values(drafts).flatMap(({ reading }) =>
    'problem' in reading && reading.problem !== 'empty'
      ? [t(`amount.problem.${reading.problem}`)]
      : [],
  );
  const obstacle = typo ?? change.blocked;
  const problem = obstacle ?? change.refusal;
  const canClose = obstacle === null && !rereading && reconcileShift(shift.totals, figures).ok;

  // Another tablet may have sold or voided on this shift since the report was read.
  function ask(): void {
    setAsking(true);
    setRereading(true);
    void rereadShift(shift.id).then(() => setRereading(false));
  }

  function close(print: boolean): void {
    setAsking(false);
    onClosing(print);
    void change.submit(changes.closeShift(shift.id, figures));
  }

  function field(name: Line): ReactElement {
    const label = t(`report.${name}`);
    return (
      <View key={name} className="flex-row items-center gap-2">
        <Touchable
          className="flex-1 rounded-xl"
          aria-label={label}
          onPress={() => drafts[line].whenSettled(() => setLine(name))}
        >
          <AmountReadout
            label={label}
            text={drafts[name].text}
            blank={t('report.fromRegister')}
            active={name === line}
          />
        </Touchable>
        <RoundButton
          icon={Diff}
          label={t('report.flipSign', { line: label })}
          onPress={drafts[name].flipSign}
        />
      </View>
    );
  }

  return (
    <>
      {LINES.map(field)}
      <Keypad {...drafts[line].keys} cornerFace="." cornerName={t('keypad.point')} />
      {scanIgnored && <Notice tone="caution" text={t('amount.scanIgnored')} />}
      {problem !== null && <Notice text={problem} />}
      {typo === undefined && <VarianceNotice totals={shift.totals} figures={figures} />}
      {buttons(figures)}
      <ActionButton
        label={t('shift.close')}
        disabled={!canClose}
        busy={change.busy}
        onPress={() => drafts[line].whenSettled(ask)}
      />
      {asking && (
        <Sheet
          icon={Lock}
          title={t('report.closeTitle')}
          advice={t('report.closeAdvice')}
          onCancel={() => setAsking(false)}
        >
          <VarianceNotice totals={shift.totals} figures={figures} />
          {obstacle !== null && <Notice text={obstacle} />}
          <ActionButton
            large
            label={t('report.closeAndPrint')}
            disabled={!canClose}
            onPress={() => close(true)}
          />
          <ActionButton
            look="tinted"
            label={t('report.closeOnly')}
            disabled={!canClose}
            onPress={() => close(false)}
          />
        </Sheet>
      )}
    </>
  );
}
