import { readAmount, reconcileShift, scrubProse, type Shift } from '@giftcards/rules';
import Diff from 'lucide-react-native/icons/diff';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountKeypad } from '@/components/gift/AmountKeypad';
import { AmountReadout } from '@/components/gift/AmountReadout';
import { CommitButton, Notice, Pane, RoundButton, Touchable } from '@/components/ui';
import { changes } from '@/lib/api/calls';
import type { AmountEdit } from '@/lib/counter/amount';
import { amountField } from '@/lib/counter/keyTargets';
import { figuresOf, SIGNED, type PosLine, type PosTotals } from '@/lib/counter/posTotals';
import { useMoney } from '@/lib/display';
import { describeDifference } from '@/lib/print/reportSlip';
import { holdsScan } from '@/lib/reader/typedOrScanned';
import { useKeyTarget } from '@/lib/reader/useKeyTarget';
import { useScanProofText } from '@/lib/reader/useScanProofText';
import { useWorkplace } from '@/lib/session/workplace';
import type { ChangeControl } from '@/lib/writes/useChange';
import { CloseSheet, type Nets } from './CloseSheet';
import { VarianceNotice } from './VarianceNotice';

const LINES = ['posSales', 'posRedeems'] as const;
const NETS = { posSales: 'netSales', posRedeems: 'netRedeems' } as const;

interface Props {
  shift: Shift;
  posTotals: PosTotals;
  change: ChangeControl;
  onClosing: (print: boolean) => void;
}

/** The register's totals, the variance, and Close shift. */
export function Reconciliation({ shift, posTotals, change, onClosing }: Props): ReactElement {
  const { t } = useTranslation();
  const { identity, program } = useWorkplace();
  const money = useMoney();
  const isManager = identity.role === 'manager';
  const { drafts } = posTotals;
  const [line, setLine] = useState<PosLine>('posSales');
  const [asking, setAsking] = useState(false);
  const typedNote = useScanProofText('', holdsScan);
  const edit = (how: AmountEdit): void => posTotals.edit(line, how);
  const toNextLine = line === 'posSales' ? () => setLine('posRedeems') : undefined;
  useKeyTarget({
    field: amountField(7, edit, posTotals.save),
    onEnter: toNextLine,
    onTab: toNextLine,
  });

  const figures = figuresOf(drafts);
  const [typo] = LINES.flatMap((name) => {
    const reading = readAmount(drafts[name].text, SIGNED);
    return 'problem' in reading && reading.problem !== 'empty'
      ? t(`amount.problem.${reading.problem}`)
      : [];
  });
  const obstacle = typo ?? change.blocked;
  const problem = obstacle ?? change.refusal;
  const difference = describeDifference(shift.totals, figures, program.currency);

  function close(nets: Nets, print: boolean): void {
    setAsking(false);
    onClosing(print);
    const note = (difference && scrubProse(typedNote.value.replace(/\s+/g, ' ').trim())) || null;
    void change.submit(changes.closeShift(shift.id, { ...figures, ...nets, note }), {
      what: t('approval.close', { outcome: difference?.headline ?? t('report.balanced') }),
      needsManager: isManager ? null : t('report.managersOnly'),
    });
  }

  function field(name: PosLine): ReactElement {
    const label = t(`report.${name}`);
    return (
      <View key={name} className="flex-row items-center gap-2">
        <Touchable className="flex-1 rounded-xl" aria-label={label} onPress={() => setLine(name)}>
          <AmountReadout
            label={label}
            aside={t('report.ownNet', { amount: money(shift.totals[NETS[name]]) })}
            text={drafts[name].text}
            blank={t('report.fromRegister')}
            active={name === line}
          />
        </Touchable>
        <RoundButton
          icon={Diff}
          label={t('report.flipSign', { line: label })}
          onPress={() => posTotals.edit(name, { type: 'flipSign' })}
        />
      </View>
    );
  }

  const footer = (
    <>
      {problem !== null && <Notice steady text={problem} />}
      {obstacle === null && <VarianceNotice totals={shift.totals} figures={figures} />}
      <CommitButton
        large
        label={t('shift.close')}
        detail={isManager ? undefined : t('approval.needed')}
        disabled={obstacle !== null || !reconcileShift(shift.totals, figures).ok}
        busy={change.busy}
        onPress={() => setAsking(true)}
      />
    </>
  );

  return (
    <Pane footer={footer}>
      {LINES.map(field)}
      <AmountKeypad onEdit={edit} />
      {asking && (
        <CloseSheet
          shift={shift}
          figures={figures}
          note={difference && typedNote}
          blocked={change.blocked}
          onClose={close}
          onCancel={() => setAsking(false)}
        />
      )}
    </Pane>
  );
}
