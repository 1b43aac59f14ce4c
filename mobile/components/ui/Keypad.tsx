import Delete from 'lucide-react-native/icons/delete';
import { useId, useLayoutEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { keyStream } from '@/lib/reader/keyStream';
import { palette, useFormFactor } from '@/lib/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const DIGIT_ROWS = ['123', '456', '789'];
const KEY = 'flex-1 items-center justify-center rounded-xl bg-well active:bg-accent-wash';

interface Props {
  onDigit: (digit: string) => void;
  onErase: () => void;
  onClear: () => void;
  /** The key beside the zero: its face, its spoken name and what it does. */
  cornerFace: string;
  cornerName: string;
  onCorner: () => void;
}

/** Our own keys, because a paired reader hides the system's keyboard. */
export function Keypad({ cornerFace, cornerName, ...handlers }: Props): ReactElement {
  const { t } = useTranslation();
  const { tight, wide, phone } = useFormFactor();
  const run = useId();
  // Through a ref, so that a new handler redraws no key.
  const latest = useRef(handlers);
  useLayoutEffect(() => {
    latest.current = handlers;
  });
  const gap = tight ? 'gap-1' : 'gap-2';
  // Side by side the keys grow to fill their pane; stacked, the pane is as tall as they ask.
  const least = wide || phone ? 'min-h-12' : tight ? 'min-h-14' : 'min-h-[72px]';
  const row = `max-h-24 ${least} grow flex-row ${gap}`;
  const digitKey = (digit: string): ReactElement => (
    <Touchable key={digit} run={run} className={KEY} onPress={() => latest.current.onDigit(digit)}>
      <AppText size="title">{digit}</AppText>
    </Touchable>
  );
  return (
    <View role="group" aria-label={t('keypad.name')} className={`grow justify-end ${gap}`}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} className={row}>
          {[...digits].map(digitKey)}
        </View>
      ))}
      <View className={row}>
        <Touchable
          run={run}
          aria-label={cornerName}
          className={KEY}
          onPress={() => latest.current.onCorner()}
        >
          <AppText size={cornerFace.length > 1 ? 'body' : 'title'} strong colour="ink-soft">
            {cornerFace}
          </AppText>
        </Touchable>
        {digitKey('0')}
        <Touchable
          run={run}
          aria-label={t('keypad.erase')}
          className={KEY}
          onPress={() => latest.current.onErase()}
          onLongPress={() => keyStream.afterKeys(() => latest.current.onClear())}
        >
          <Delete color={palette['ink-soft']} size={26} />
        </Touchable>
      </View>
    </View>
  );
}
