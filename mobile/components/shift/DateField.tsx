import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { ActionButton, AppText } from '@/components/ui';
import { palette } from '@/lib/theme';

/** Dates are YYYY-MM-DD. */
export interface DateFieldProps {
  /** Without it, a browser's field starts blank, and so waits for a whole date. */
  value?: string;
  latest: string;
  onChange: (date: string) => void;
}

/** The system's calendar. It works in the tablet's zone, where noon is on the same date. */
export function DateField({ value, latest, onChange }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const choice = {
    value: new Date(`${value ?? latest}T12:00:00`),
    maximumDate: new Date(`${latest}T23:59:59`),
    onValueChange: (_event: unknown, date: Date) => onChange(lightFormat(date, 'yyyy-MM-dd')),
  };
  return Platform.OS === 'android' ? (
    <ActionButton
      look="outlined"
      className="flex-1"
      icon={CalendarDays}
      label={t('day.date')}
      onPress={() => DateTimePickerAndroid.open(choice)}
    />
  ) : (
    <View className="min-h-14 flex-1 flex-row flex-wrap items-center justify-center gap-2">
      <AppText strong>{t('day.date')}</AppText>
      <DateTimePicker display="compact" accentColor={palette.accent} {...choice} />
    </View>
  );
}
