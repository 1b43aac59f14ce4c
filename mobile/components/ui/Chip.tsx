import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { palette, TONES, useFormFactor, type Tone } from '@/lib/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  chosen: boolean;
  onPress: () => void;
  tone?: Tone;
  onLayout?: ViewProps['onLayout'];
  disabled?: boolean;
  className?: string;
}

/** One of a few ready answers, such as a preset amount or a void reason. */
export function Chip({
  label,
  chosen,
  onPress,
  tone = 'accent',
  onLayout,
  disabled,
  className = '',
}: Props): ReactElement {
  const { tight } = useFormFactor();
  const { ink, ground } = chosen ? TONES[tone] : ({ ink: 'ink', ground: 'paper' } as const);
  return (
    <Touchable
      aria-pressed={chosen}
      accessibilityState={{ selected: chosen }}
      disabled={disabled}
      onPress={onPress}
      onLayout={onLayout}
      className={`${tight ? 'min-h-12' : 'min-h-14'} items-center justify-center rounded-xl border-2 px-3 ${className}`}
      style={{ borderColor: palette[chosen ? ink : 'line'], backgroundColor: palette[ground] }}
    >
      <AppText className="text-center" strong colour={disabled ? 'ink-muted' : ink}>
        {label}
      </AppText>
    </Touchable>
  );
}
