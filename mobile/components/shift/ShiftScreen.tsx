import type { Shift, Store } from '@giftcards/rules';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Loaded } from '@/components/shell/Loaded';
import { Page } from '@/components/shell/Page';
import { ActionButton, FactLine, Notice, Pane, Placeholder } from '@/components/ui';
import { changes } from '@/lib/api/calls';
import { useMoney, useStoreTime } from '@/lib/display';
import { useShiftById } from '@/lib/reads/shifts';
import { useChosenStore, useSession, useWorkplace } from '@/lib/session/workplace';
import { useChange } from '@/lib/writes/useChange';

function StoreShiftsButton(): ReactElement | null {
  const { t } = useTranslation();
  if (useWorkplace().identity.role !== 'manager') return null;
  return (
    <ActionButton
      look="outlined"
      className="flex-1"
      label={t('shift.all')}
      onPress={() => router.push('/shifts')}
    />
  );
}

function NoShift({ store }: { store: Store }): ReactElement {
  const { t } = useTranslation();
  const change = useChange();
  const closedId = useSession((session) => session.closedElsewhereId);
  const obstacle = store.active ? change.blocked : t('shift.storeInactive');
  const problem = obstacle ?? change.refusal;
  const footer = (
    <>
      {problem !== null && <Notice text={problem} />}
      <ActionButton
        large
        label={t('shift.open')}
        busy={change.busy}
        disabled={obstacle !== null}
        onPress={() =>
          change.submit(changes.openShift({ storeId: store.id }), { what: t('shift.open') })
        }
      />
      <View className="flex-row gap-2">
        <ActionButton
          look="outlined"
          className="flex-1"
          label={t('shift.changeStore')}
          onPress={() => router.push('/stores')}
        />
        <StoreShiftsButton />
      </View>
    </>
  );
  return (
    <Pane alone footer={footer}>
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
    </Pane>
  );
}

function OpenShift({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const time = useStoreTime();
  const footer = (
    <>
      <ActionButton large label={t('shift.continue')} onPress={() => router.dismissTo('/')} />
      <View className="flex-row gap-2">
        <ActionButton
          look="outlined"
          className="flex-1"
          label={t('shift.close')}
          onPress={() => router.push('/report')}
        />
        <StoreShiftsButton />
      </View>
    </>
  );
  return (
    <Pane alone footer={footer}>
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
    </Pane>
  );
}

export function ShiftScreen(): ReactElement {
  const { t } = useTranslation();
  const { shift } = useWorkplace();
  const store = useChosenStore();
  return (
    <Page title={t('shift.title')} landing={!shift}>
      {shift ? <OpenShift shift={shift} /> : store && <NoShift store={store} />}
    </Page>
  );
}
