import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { palette, useFormFactor, type Colour } from '@/lib/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const LOOKS = {
  filled: { box: 'border-accent bg-accent', ink: 'paper' },
  tinted: { box: 'border-accent-tint bg-accent-tint', ink: 'accent' },
  outlined: { box: 'border-line-firm bg-paper', ink: 'ink' },
  danger: { box: 'border-danger bg-danger', ink: 'paper' },
  disabled: { box: 'border-well bg-well', ink: 'ink-muted' },
} satisfies Record<string, { box: string; ink: Colour }>;

export interface ActionButtonProps {
  label: string;
  /** The rest of the label, drawn smaller beneath it. */
  detail?: string;
  onPress: () => void;
  look?: Exclude<keyof typeof LOOKS, 'disabled'>;
  icon?: LucideIcon;
  disabled?: boolean;
  busy?: boolean;
  /** The screen's main action, drawn taller. */
  large?: boolean;
  className?: string;
  /** On the web, its `data-` attributes. */
  dataSet?: Record<string, string>;
}

export function ActionButton({
  label,
  detail,
  look = 'filled',
  icon: Icon,
  disabled = false,
  busy = false,
  large = false,
  className = '',
  ...rest
}: ActionButtonProps): ReactElement {
  const { tight } = useFormFactor();
  const { box, ink } = LOOKS[disabled && !busy ? 'disabled' : look];
  const height = large ? 'min-h-16' : tight ? 'min-h-12' : 'min-h-14';
  return (
    <Touchable
      testID={large ? 'main-button' : undefined}
      aria-label={detail ? `${label} ${detail}` : label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={`${height} flex-row items-center justify-center gap-2 rounded-2xl border px-4 py-1 ${box} ${className}`}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        <>
          {Icon && <Icon color={palette[ink]} size={22} />}
          <View className="shrink">
            <AppText strong size={large ? 'lead' : 'body'} colour={ink} className="text-center">
              {label}
            </AppText>
            {detail !== undefined && (
              <AppText strong size="small" colour={ink} className="text-center">
                {detail}
              </AppText>
            )}
          </View>
        </>
      )}
    </Touchable>
  );
}
