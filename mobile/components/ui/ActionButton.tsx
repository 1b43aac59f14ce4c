import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { palette, type Colour } from '@/lib/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const LOOKS = {
  filled: { box: 'border-accent bg-accent', ink: 'paper' },
  tinted: { box: 'border-accent-tint bg-accent-tint', ink: 'accent' },
  outlined: { box: 'border-line-firm bg-paper', ink: 'ink' },
  danger: { box: 'border-danger bg-danger', ink: 'paper' },
  disabled: { box: 'border-well bg-well', ink: 'ink-muted' },
} satisfies Record<string, { box: string; ink: Colour }>;

interface Props {
  label: string;
  onPress: () => void;
  look?: Exclude<keyof typeof LOOKS, 'disabled'>;
  icon?: LucideIcon;
  disabled?: boolean;
  busy?: boolean;
  /** The screen's main action, drawn taller. */
  large?: boolean;
  className?: string;
}

export function ActionButton({
  label,
  onPress,
  look = 'filled',
  icon: Icon,
  disabled = false,
  busy = false,
  large = false,
  className = '',
}: Props): ReactElement {
  const { box, ink } = LOOKS[disabled && !busy ? 'disabled' : look];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      className={`${large ? 'min-h-16' : 'min-h-14'} flex-row items-center justify-center gap-2 rounded-2xl border px-4 py-2 ${box} ${className}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        <>
          {Icon && <Icon color={palette[ink]} size={22} />}
          <AppText
            strong
            size={large ? 'lead' : 'body'}
            colour={ink}
            className="shrink text-center"
          >
            {label}
          </AppText>
        </>
      )}
    </Touchable>
  );
}
