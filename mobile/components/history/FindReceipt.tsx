import { readReference } from '@giftcards/rules';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, RoundButton, Sheet, TextField } from '@/components/ui';
import { holdsScan } from '@/lib/reader/typedOrScanned';
import { useScanProofText } from '@/lib/reader/useScanProofText';

interface Props {
  onFind: (reference: string) => void;
}

function ReferenceSheet({ onFind, onCancel }: Props & { onCancel: () => void }): ReactElement {
  const { t } = useTranslation();
  const typed = useScanProofText('', holdsScan);
  const [refused, setRefused] = useState<string | null>(null);
  const problem = refused === typed.value ? t('afterSale.find.malformed') : undefined;

  function find(): void {
    const reference = readReference(typed.value);
    if (reference) onFind(reference);
    else setRefused(typed.value);
  }

  return (
    <Sheet
      icon={Search}
      title={t('afterSale.find.button')}
      advice={t('afterSale.find.advice')}
      footer={<ActionButton large label={t('afterSale.find.submit')} onPress={find} />}
      onCancel={onCancel}
    >
      <TextField
        autoFocus
        autoCapitalize="characters"
        label={t('afterSale.find.label')}
        error={typed.droppedScan ? t('void.scanIgnored') : problem}
        value={typed.value}
        onChangeText={typed.onChangeText}
        onSubmitEditing={() => typed.onEnter() === 'typed' && find()}
      />
    </Sheet>
  );
}

export function FindReceipt({ onFind }: Props): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);

  function find(reference: string): void {
    setAsking(false);
    onFind(reference);
  }

  return (
    <>
      <RoundButton
        icon={Search}
        label={t('afterSale.find.button')}
        onPress={() => setAsking(true)}
      />
      {asking && <ReferenceSheet onFind={find} onCancel={() => setAsking(false)} />}
    </>
  );
}
