import { dateField, type StoreDayReply } from '@giftcards/rules';
import { router, useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PrintButton } from '@/components/receipt/PrintButton';
import { SlipView } from '@/components/receipt/SlipView';
import { LandingRedirect } from '@/components/shell/LandingRedirect';
import { Loaded } from '@/components/shell/Loaded';
import { Page } from '@/components/shell/Page';
import { AppText, Pane, Placeholder, RoundButton } from '@/components/ui';
import { useStoreToday } from '@/lib/display';
import { daySlip } from '@/lib/print/daySlip';
import type { Slip } from '@/lib/print/slip';
import { readDayAfresh, useStoreDay } from '@/lib/reads/shifts';
import { useWorkplace } from '@/lib/session/workplace';
import { useFormFactor } from '@/lib/theme';
import { DateField } from './DateField';
import { ShiftRow } from './ShiftRow';

const DAY_MS = 86_400_000;

function Day({ day }: { day: StoreDayReply }): ReactElement {
  const { t } = useTranslation();
  const workplace = useWorkplace();
  const { wide } = useFormFactor();
  if (day.shifts.length === 0 && day.byUser.length === 0)
    return <Placeholder icon={Clock} title={t('day.none')} advice={t('day.noneAdvice')} />;

  async function slipToPrint(): Promise<Slip> {
    const fresh = await readDayAfresh(day.storeId, day.date);
    const slip = daySlip(workplace, fresh ?? day);
    return fresh ? slip : { ...slip, marks: [t('report.markStale'), ...slip.marks] };
  }

  const shifts = (
    <>
      <AppText role="heading" aria-level={2} size="lead" strong>
        {t('day.shifts', { count: day.shifts.length })}
      </AppText>
      {day.shifts.map((shift) => (
        <ShiftRow key={shift.id} shift={shift} />
      ))}
    </>
  );
  // Stacked, either pane would leave the other no room, so they scroll as one.
  return (
    <View className="flex-1 flex-row gap-4">
      <View className="flex-1">
        <Pane footer={<PrintButton slip={slipToPrint} />}>
          <SlipView slip={daySlip(workplace, day)} />
          {!wide && shifts}
        </Pane>
      </View>
      {wide && (
        <View className="flex-1">
          <Pane>{shifts}</Pane>
        </View>
      )}
    </View>
  );
}

function DayPage({ storeId, date }: { storeId: string; date: string }): ReactElement {
  const { t } = useTranslation();
  const today = useStoreToday(storeId);
  const goTo = (other: string): void => router.setParams({ date: other });
  const step = (days: number) => (): void =>
    goTo(new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10));
  return (
    <Page title={t('day.title')}>
      <View className="w-full max-w-lg flex-row items-center gap-2 self-center">
        <RoundButton run="day" icon={ChevronLeft} label={t('day.previous')} onPress={step(-1)} />
        <DateField value={date} latest={today} onChange={goTo} />
        <RoundButton
          run="day"
          icon={ChevronRight}
          label={t('day.next')}
          disabled={date >= today}
          onPress={step(1)}
        />
      </View>
      <Loaded read={useStoreDay(storeId, date)}>{(day) => <Day key={day.date} day={day} />}</Loaded>
    </Page>
  );
}

export function StoreDayScreen(): ReactElement {
  const params = useLocalSearchParams<{ storeId?: string; date?: string }>();
  const { data: date } = dateField.safeParse(params.date);
  if (!params.storeId || !date) return <LandingRedirect />;
  return <DayPage storeId={params.storeId} date={date} />;
}
