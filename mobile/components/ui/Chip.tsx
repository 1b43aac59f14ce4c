import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { useFormFactor } from '@/lib/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  chosen: boolean;
  onPress: () => void;
  onLayout?: ViewProps['onLayout'];
  disabled?: boolean;
  className?: string;
}

/** One of a few ready answers, such as a preset amount or a void reason. */
export function Chip({
  label,
  chosen,
  onPress,
  onLayout,
  disabled,
  className = '',
}: Props): ReactElement {
  const { phone } = useFormFactor();
  const ground = chosen ? 'border-accent bg-accent-tint' : 'border-line bg-paper';
  return (
    <Touchable
      aria-pressed={chosen}
      accessibilityState={{ selected: chosen }}
      disabled={disabled}
      onPress={onPress}
      onLayout={onLayout}
      className={`${phone ? 'min-h-12' : 'min-h-14'} items-center justify-center rounded-xl border-2 px-3 ${ground} ${className}`}
    >
      <AppText
        className="text-center"
        strong
        colour={disabled ? 'ink-muted' : chosen ? 'accent' : 'ink'}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
