import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui';

interface Props {
  reasons: string[];
  value: string | null;
  onChange: (reason: string) => void;
}

export function ReasonChips({ reasons, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={t('slip.reason')} className="flex-row flex-wrap gap-2">
      {reasons.map((reason) => (
        <Chip
          key={reason}
          className="grow"
          label={reason}
          chosen={reason === value}
          onPress={() => onChange(reason)}
        />
      ))}
    </View>
  );
}
