import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Viewfinder } from '@/components/camera';
import { Panel, Segments } from '@/components/ui';
import { useCardNumberDraft } from '@/lib/entry/useCardNumberDraft';
import { useTill } from '@/lib/session/till';
import { usePreferences } from '@/lib/storage/preferences';
import { useFormFactor } from '@/lib/theme';
import { CardFault } from './CardFault';
import { NumberEntry } from './NumberEntry';
import { PhoneLookup } from './PhoneLookup';

const TABS = ['number', 'camera', 'phone'] as const;
type Tab = (typeof TABS)[number];

interface Props {
  onCard: (number: string) => void;
  /** Keeps taking cards, as Bulk Sell does. */
  continuous?: boolean;
  label?: string;
  onMisread?: () => void;
}

/** Takes a card by reader, keypad, camera or phone number. A reader works on every tab. */
export function CardEntry({ onCard, continuous = false, label, onMisread }: Props): ReactElement {
  const { t } = useTranslation();
  const { wide, phone } = useFormFactor();
  const { cardPrefixes } = useTill().program;
  const cameraFirst = usePreferences((preferences) => preferences.cameraFirst);
  const [tab, setTab] = useState<Tab>(cameraFirst ? 'camera' : 'number');
  const draft = useCardNumberDraft({
    onCard,
    onMisread,
    listening: tab !== 'phone',
    onTyping: () => setTab('number'),
  });

  function chooseTab(chosen: Tab): void {
    setTab(chosen);
    draft.keys.onClear();
    if (chosen !== 'phone') usePreferences.setState({ cameraFirst: chosen === 'camera' });
  }

  return (
    <Panel className="grow">
      <Segments
        label={t('entry.tabs')}
        options={TABS.map((value) => ({ value, label: t(`entry.${value}`) }))}
        value={tab}
        onChange={chooseTab}
      />
      {tab === 'number' ? (
        <NumberEntry
          draft={draft}
          label={label ?? t('entry.cardNumber')}
          submitLabel={t(continuous ? 'bulk.add' : 'entry.find')}
        />
      ) : (
        <CardFault fault={draft.fault} />
      )}
      {tab === 'camera' && (
        <View className={`grow ${wide || phone ? 'min-h-80' : 'min-h-[448px]'}`}>
          <Viewfinder
            prefixes={cardPrefixes}
            onCard={onCard}
            continuous={continuous}
            onTypeInstead={() => chooseTab('number')}
          />
        </View>
      )}
      {tab === 'phone' && <PhoneLookup onCard={onCard} onScan={draft.takeScan} />}
    </Panel>
  );
}
