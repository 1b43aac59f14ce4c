import type { PosFigures, Shift } from '@giftcards/rules';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import History from 'lucide-react-native/icons/history';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HandOverButton } from '@/components/auth/HandOverButton';
import { PrintButton } from '@/components/receipt/PrintButton';
import { SlipView } from '@/components/receipt/SlipView';
import { LandingRedirect } from '@/components/shell/LandingRedirect';
import { Loaded } from '@/components/shell/Loaded';
import { Page } from '@/components/shell/Page';
import { ActionButton, Notice, Panel, Panes, Placeholder } from '@/components/ui';
import { reportSlip } from '@/lib/print/reportSlip';
import { useShiftById } from '@/lib/reads/queries';
import { useGoHome, useShiftInView } from '@/lib/session/navigation';
import { useTill } from '@/lib/session/till';
import { useChange } from '@/lib/writes/useChange';
import { Reconciliation } from './Reconciliation';
import { VarianceNotice } from './VarianceNotice';

function Report({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const till = useTill();
  const goHome = useGoHome();
  const change = useChange();
  const closed = shift.state === 'closed';
  const [closedBefore] = useState(closed);
  const [ownClose, setOwnClose] = useState<{ print: boolean } | null>(null);
  const closedHere = closed && ownClose !== null && change.refusal === null;
  const slip = reportSlip(till, shift, closed ? shift : null);

  function openHistory(): void {
    const params = { shiftId: shift.id };
    // Back must find this shift even once it is no longer the tablet's.
    router.setParams(params);
    router.push({ pathname: '/history', params });
  }

  const buttons = (figures: PosFigures | null): ReactElement => (
    <View className="flex-row gap-2">
      <PrintButton
        className="flex-1"
        slip={reportSlip(till, shift, figures)}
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
    <>
      <Placeholder
        icon={CircleCheck}
        tone="good"
        title={t('report.isClosed')}
        advice={t('report.closeAdvice')}
      />
      {!closedBefore && !closedHere && <Notice text={t('report.closedByOther')} />}
      <VarianceNotice totals={shift.totals} figures={shift} />
      {buttons(shift)}
      <ActionButton large label={t('common.done')} onPress={goHome} />
    </>
  ) : till.identity.role === 'manager' ? (
    <Reconciliation
      shift={shift}
      change={change}
      buttons={buttons}
      onClosing={(print) => setOwnClose({ print })}
    />
  ) : (
    <>
      <Placeholder
        icon={ShieldCheck}
        title={t('report.managersOnly')}
        advice={t('report.managersOnlyAdvice')}
      >
        <HandOverButton />
      </Placeholder>
      {buttons(null)}
    </>
  );

  return (
    <Panes
      first={
        <Panel className="grow">
          <SlipView slip={slip} />
        </Panel>
      }
      second={
        <Panel key={shift.state} className="grow">
          {action}
        </Panel>
      }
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
