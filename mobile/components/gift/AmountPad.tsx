import type { AmountReading } from '@giftcards/rules';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton, Chip, Keypad, Notice } from '@/components/ui';
import type { Plan, Preset } from '@/lib/entry/plans';
import { useAmountDraft } from '@/lib/entry/useAmountDraft';
import type { Burst } from '@/lib/reader/keyStream';
import type { ChangeControl } from '@/lib/writes/useChange';
import { AmountReadout } from './AmountReadout';

interface Props {
  label: string;
  /** Shown until there is an amount. */
  hint: string;
  presets?: Preset[];
  initialCents?: number | null;
  plan: (cents: number) => Plan;
  change: ChangeControl;
  /** Gets scans that arrive before the clerk enters an amount. Later ones are ignored. */
  onScan?: (burst: Burst) => void;
  children?: ReactNode;
}

/** An amount, what it would do, and Confirm. */
export function AmountPad(props: Props): ReactElement {
  const { label, hint, presets = [], initialCents, change } = props;
  const { t } = useTranslation();
  const [scanIgnored, setScanIgnored] = useState(false);

  function planFor(reading: AmountReading): Plan {
    if (change.blocked !== null) return { note: change.blocked, tone: 'danger' };
    if ('cents' in reading) return props.plan(reading.cents);
    if (reading.problem === 'empty') return { note: hint, tone: 'neutral' };
    return { note: t(`amount.problem.${reading.problem}`), tone: 'danger' };
  }

  function confirm(reading: AmountReading, byEnter = false): void {
    const { offer } = planFor(reading);
    if (offer && !(byEnter && offer.needsTap)) void change.submit(offer.change);
  }

  const draft = useAmountDraft({
    initialCents,
    onScan: (burst, nothingEntered) =>
      nothingEntered && props.onScan ? props.onScan(burst) : setScanIgnored(true),
    onEnter: (reading) => confirm(reading, true),
    onEdit() {
      setScanIgnored(false);
      change.clearRefusal();
    },
  });
  const { reading } = draft;
  const { note, tone, offer } = planFor(reading);

  return (
    <>
      <AmountReadout
        large
        label={label}
        text={draft.text}
        faulty={tone === 'danger' && change.blocked === null}
      />
      {presets.length > 0 && (
        <View className="flex-row gap-2">
          {presets.map(({ cents, label: face }) => (
            <Chip
              key={cents}
              className="grow basis-0"
              label={face}
              chosen={'cents' in reading && reading.cents === cents}
              onPress={() => draft.choose(cents)}
            />
          ))}
        </View>
      )}
      {props.children}
      <Keypad {...draft.keys} cornerFace="." cornerName={t('keypad.point')} />
      <Notice tone={tone} text={note} advice={scanIgnored ? t('amount.scanIgnored') : undefined} />
      <ActionButton
        large
        label={offer?.label ?? t('common.confirm')}
        disabled={!offer}
        busy={change.busy}
        onPress={() => draft.whenSettled(confirm)}
      />
    </>
  );
}
