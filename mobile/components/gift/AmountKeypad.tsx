import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keypad } from '@/components/ui';
import type { AmountEdit } from '@/lib/counter/amount';

export function AmountKeypad({ onEdit }: { onEdit: (edit: AmountEdit) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Keypad
      onDigit={(keys) => onEdit({ type: 'keys', keys })}
      onErase={() => onEdit({ type: 'erase' })}
      onClear={() => onEdit({ type: 'clear' })}
      onCorner={() => onEdit({ type: 'point' })}
      cornerFace="."
      cornerName={t('keypad.point')}
    />
  );
}
