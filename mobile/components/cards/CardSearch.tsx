import type { EntryMethod } from '@giftcards/rules';
import { use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Viewfinder } from '@/components/camera';
import { CounterKeys } from '@/components/counter/CounterKeys';
import { Remark } from '@/components/counter/Remark';
import { ActionButton, InSight, Pane, Segments } from '@/components/ui';
import type { EntryTab } from '@/lib/counter/cardEntry';
import { send, useCounter } from '@/lib/counter/store';
import { noteActivity } from '@/lib/platform/activity';
import { useWorkplace } from '@/lib/session/workplace';
import { usePreferences } from '@/lib/storage/preferences';
import { useFormFactor } from '@/lib/theme';
import { DigitsFooter, DigitsPad } from './DigitsEntry';
import { PhoneMatches } from './PhoneMatches';

const TABS = ['number', 'camera', 'phone'] as const;

function present(number: string, via: EntryMethod): void {
  noteActivity();
  send({ type: 'present', number, via });
}

function chooseTab(tab: EntryTab): void {
  send({ type: 'tab', tab });
  if (tab !== 'phone') usePreferences.setState({ cameraFirst: tab === 'camera' });
}

interface Props {
  /** Keeps taking cards, as Bulk Sell does, with this name for the next one. */
  nextCard?: string;
  /** Only a card that is at the counter will do, so there is no phone lookup. */
  inHand?: boolean;
  heading?: ReactNode;
}

/** Takes a card by reader, keypad, camera or phone number. A reader works on every tab. */
export function CardSearch({ nextCard, inHand, heading }: Props): ReactElement {
  const { t } = useTranslation();
  const { tight, wide } = useFormFactor();
  const { program } = useWorkplace();
  const cameraFirst = usePreferences((preferences) => preferences.cameraFirst);
  // Out of sight it keeps only its keypad, and so reads no card.
  const inSight = use(InSight);
  const firstTab = cameraFirst ? 'camera' : 'number';
  const tab = useCounter(({ entry }) => (inSight ? (entry.tab ?? firstTab) : 'number'));
  const phone = useCounter(({ entry }) => (inSight ? entry.phone : null));
  const continuous = nextCard !== undefined;

  const footer =
    tab === 'camera' ? (
      <Remark />
    ) : phone === null ? (
      <DigitsFooter of={tab} adds={continuous} />
    ) : (
      <>
        <Remark />
        <ActionButton
          look="outlined"
          label={t('entry.anotherPhone')}
          onPress={() => chooseTab('phone')}
        />
      </>
    );

  return (
    <Pane footer={inSight && footer}>
      {inSight && <CounterKeys to={tab === 'phone' ? 'phone' : 'number'} />}
      {heading}
      <Segments
        label={t('entry.tabs')}
        options={TABS.filter((value) => !inHand || value !== 'phone').map((value) => ({
          value,
          label: t(`entry.${value}`),
        }))}
        value={tab}
        onChange={chooseTab}
      />
      {tab === 'camera' ? (
        <View className={`grow ${wide || tight ? 'min-h-80' : 'min-h-[448px]'}`}>
          <Viewfinder
            numbering={program}
            onCard={(number) => present(number, 'camera')}
            continuous={continuous}
            onTypeInstead={() => chooseTab('number')}
          />
        </View>
      ) : phone === null ? (
        <DigitsPad of={tab} label={tab === 'number' ? nextCard : undefined} />
      ) : (
        <PhoneMatches phone={phone} onCard={(number) => present(number, 'phone')} />
      )}
    </Pane>
  );
}
