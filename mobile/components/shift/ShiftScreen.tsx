import type { Shift, Store } from '@giftcards/rules';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HandOverButton } from '@/components/auth/HandOverButton';
import { Loaded } from '@/components/shell/Loaded';
import { Page } from '@/components/shell/Page';
import { ActionButton, FactLine, Notice, Panel, Placeholder } from '@/components/ui';
import { changes } from '@/lib/api/calls';
import { useMoney, useStoreTime } from '@/lib/display';
import { useShiftById } from '@/lib/reads/queries';
import { useChosenStore, useSession, useTill } from '@/lib/session/till';
import { useChange } from '@/lib/writes/useChange';

function NoShift({ store }: { store: Store }): ReactElement {
  const { t } = useTranslation();
  const change = useChange();
  const closedId = useSession((session) => session.closedElsewhereId);
  const obstacle = store.active ? change.blocked : t('shift.storeInactive');
  const problem = obstacle ?? change.refusal;
  return (
    <>
      {closedId !== null && (
        <Notice
          tone="caution"
          text={t('shift.closedElsewhere')}
          advice={t('shift.closedElsewhereAdvice')}
        >
          <ActionButton
            look="outlined"
            label={t('shift.viewReport')}
            onPress={() => router.push({ pathname: '/report', params: { shiftId: closedId } })}
          />
        </Notice>
      )}
      <Placeholder
        icon={Clock}
        title={t('shift.none')}
        advice={t('shift.noneAdvice', { store: store.name })}
      />
      {problem !== null && <Notice text={problem} />}
      <ActionButton
        large
        label={t('shift.open')}
        busy={change.busy}
        disabled={obstacle !== null}
        onPress={() => change.submit(changes.openShift({ storeId: store.id }))}
      />
      <ActionButton
        look="outlined"
        label={t('shift.changeStore')}
        onPress={() => router.push('/stores')}
      />
    </>
  );
}

function OpenShift({ shift, isManager }: { shift: Shift; isManager: boolean }): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const time = useStoreTime();
  return (
    <>
      <Placeholder
        icon={Clock}
        tone="good"
        title={t('shift.isOpen')}
        advice={t('shift.openedBy', { time: time(shift.openedAt), name: shift.userName })}
      />
      <Loaded read={useShiftById(shift.id)}>
        {({ totals }) => (
          <View className="rounded-xl bg-canvas p-4">
            <FactLine label={t('report.netSales')} value={money(totals.netSales)} />
            <FactLine label={t('report.netRedeems')} value={money(totals.netRedeems)} />
            <FactLine label={t('types.plural.void')} value={String(totals.void.count)} />
            <FactLine
              strong
              label={t('report.liability')}
              value={money(totals.liabilityChange, { plus: true })}
            />
          </View>
        )}
      </Loaded>
      <ActionButton large label={t('shift.continue')} onPress={() => router.dismissTo('/')} />
      {isManager ? (
        <ActionButton
          look="outlined"
          label={t('shift.close')}
          onPress={() => router.push('/report')}
        />
      ) : (
        <HandOverButton label={t('shift.closeAsManager')} />
      )}
    </>
  );
}

export function ShiftScreen(): ReactElement {
  const { t } = useTranslation();
  const { shift, identity } = useTill();
  const store = useChosenStore();
  const isManager = identity.role === 'manager';
  return (
    <Page title={t('shift.title')} landing={!shift}>
      <Panel className="my-auto w-full max-w-xl self-center">
        {shift ? (
          <OpenShift shift={shift} isManager={isManager} />
        ) : (
          store && <NoShift store={store} />
        )}
        {isManager && (
          <ActionButton
            look="outlined"
            label={t('shift.all')}
            onPress={() => router.push('/shifts')}
          />
        )}
      </Panel>
    </Page>
  );
}
