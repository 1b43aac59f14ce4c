import type { Shift } from '@giftcards/rules';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import History from 'lucide-react-native/icons/history';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PrintButton } from '@/components/receipt/PrintButton';
import { SlipView } from '@/components/receipt/SlipView';
import { LandingRedirect } from '@/components/shell/LandingRedirect';
import { Loaded } from '@/components/shell/Loaded';
import { Page } from '@/components/shell/Page';
import { ActionButton, Notice, Pane, Panes, Placeholder } from '@/components/ui';
import { figuresOf, usePosTotals } from '@/lib/counter/posTotals';
import { reportSlip } from '@/lib/print/reportSlip';
import type { Slip } from '@/lib/print/slip';
import { readShiftAfresh, useShiftById } from '@/lib/reads/shifts';
import { useGoHome, useShiftInView } from '@/lib/session/navigation';
import { useWorkplace } from '@/lib/session/workplace';
import { useChange } from '@/lib/writes/useChange';
import { Reconciliation } from './Reconciliation';
import { VarianceNotice } from './VarianceNotice';

function Report({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const workplace = useWorkplace();
  const goHome = useGoHome();
  const change = useChange();
  const posTotals = usePosTotals(`${workplace.identity.user.id} ${shift.id}`);
  const closed = shift.state === 'closed';
  const [closedBefore] = useState(closed);
  const [ownClose, setOwnClose] = useState<{ print: boolean } | null>(null);
  const closedHere = closed && ownClose !== null && change.refusal === null;

  async function slipToPrint(): Promise<Slip> {
    const fresh = closed ? shift : await readShiftAfresh(shift.id);
    const typed = figuresOf(posTotals.drafts);
    const slip = reportSlip(workplace, fresh ?? shift, fresh?.state === 'closed' ? fresh : typed);
    return fresh ? slip : { ...slip, marks: [t('report.markStale'), ...slip.marks] };
  }

  function openHistory(): void {
    const params = { shiftId: shift.id };
    // Back must find this shift even once it is no longer the tablet's.
    router.setParams(params);
    router.push({ pathname: '/history', params });
  }

  const buttons = (
    <View className="flex-row gap-2">
      <PrintButton
        className="flex-1"
        slip={slipToPrint}
        reprint={closedBefore}
        atOnce={closedHere && ownClose.print}
      />
      <ActionButton
        className="flex-1"
        look="outlined"
        icon={History}
        label={t('history.title')}
        onPress={openHistory}
      />
    </View>
  );

  const action = closed ? (
    <Pane
      footer={
        <>
          {!closedBefore && !closedHere && <Notice text={t('report.closedByOther')} />}
          <VarianceNotice totals={shift.totals} figures={shift} />
          <ActionButton large label={t('common.done')} onPress={goHome} />
        </>
      }
    >
      <Placeholder
        icon={CircleCheck}
        tone="good"
        title={t('report.isClosed')}
        advice={t('report.closeAdvice')}
      />
    </Pane>
  ) : (
    <Reconciliation
      shift={shift}
      posTotals={posTotals}
      change={change}
      onClosing={(print) => setOwnClose({ print })}
    />
  );

  return (
    <Panes
      main="second"
      first={
        <Pane key={shift.state} footer={buttons}>
          <SlipView slip={reportSlip(workplace, shift, closed ? shift : null)} />
        </Pane>
      }
      second={action}
    />
  );
}

function ReportPage({ shiftId }: { shiftId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('report.title')}>
      <Loaded read={useShiftById(shiftId)}>{(shift) => <Report shift={shift} />}</Loaded>
    </Page>
  );
}

export function ReportScreen(): ReactElement {
  const shiftId = useShiftInView();
  return shiftId ? <ReportPage key={shiftId} shiftId={shiftId} /> : <LandingRedirect />;
}
