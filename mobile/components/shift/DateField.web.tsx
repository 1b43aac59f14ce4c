import { dateField } from '@giftcards/rules';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateFieldProps } from './DateField';

export function DateField({ value = '', latest, onChange }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  // A date that is half typed stays in the field, and is not asked for.
  const [draft, setDraft] = useState<{ over: string; text: string } | null>(null);
  function change(text: string): void {
    const isWhole = dateField.safeParse(text).success;
    setDraft(isWhole ? null : { over: value, text });
    if (isWhole) onChange(text);
  }
  return (
    <label className="flex min-h-14 min-w-0 flex-1 flex-wrap items-center justify-center gap-x-3 rounded-2xl border border-solid border-line-firm bg-paper px-3 font-strong text-body text-ink">
      {t('day.date')}
      <input
        type="date"
        className="min-h-12 bg-paper font-plain text-body text-ink"
        value={draft?.over === value ? draft.text : value}
        max={latest}
        onChange={({ target }) => change(target.value)}
      />
    </label>
  );
}
