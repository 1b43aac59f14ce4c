import Delete from 'lucide-react-native/icons/delete';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { keyStream } from '@/lib/reader/keyStream';
import { palette } from '@/lib/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const DIGIT_ROWS = ['123', '456', '789'];
const ROW = 'max-h-24 min-h-16 grow flex-row gap-2';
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

/** Keys typed just before a tap are not judged yet, and must count first. */
const inTurn = (press: () => void) => (): void => keyStream.afterBurst(press);

/** Our own keys, because a paired reader hides the system's keyboard. */
export const Keypad = memo(function Keypad(props: Props): ReactElement {
  const { t } = useTranslation();
  const digitKey = (digit: string): ReactElement => (
    <Touchable key={digit} className={KEY} onPress={inTurn(() => props.onDigit(digit))}>
      <AppText size="title">{digit}</AppText>
    </Touchable>
  );
  return (
    <View role="group" aria-label={t('keypad.name')} className="grow justify-end gap-2">
      {DIGIT_ROWS.map((row) => (
        <View key={row} className={ROW}>
          {[...row].map(digitKey)}
        </View>
      ))}
      <View className={ROW}>
        <Touchable aria-label={props.cornerName} className={KEY} onPress={inTurn(props.onCorner)}>
          <AppText size={props.cornerFace.length > 1 ? 'body' : 'title'} strong colour="ink-soft">
            {props.cornerFace}
          </AppText>
        </Touchable>
        {digitKey('0')}
        <Touchable
          aria-label={t('keypad.erase')}
          className={KEY}
          onPress={inTurn(props.onErase)}
          onLongPress={inTurn(props.onClear)}
        >
          <Delete color={palette['ink-soft']} size={26} />
        </Touchable>
      </View>
    </View>
  );
});
