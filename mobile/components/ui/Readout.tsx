import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormFactor } from '@/lib/theme';
import { AppText } from './AppText';

interface Props {
  label: string;
  /** A figure to compare with. Short of room, the label is cut and not this. */
  aside?: string;
  text: string;
  /** Drawn faintly after `text`: a hint, or the cents still to be typed. */
  ghost?: string;
  /** For amounts. */
  large?: boolean;
  active?: boolean;
  faulty?: boolean;
}

/** Shows what the keypad has entered. It is no text field, so it never raises the keyboard. */
export function Readout({
  label,
  aside,
  text,
  ghost = '',
  large,
  active = true,
  faulty,
}: Props): ReactElement {
  const { phone, tight } = useFormFactor();
  const size = large ? 'figure' : phone ? 'lead' : 'title';
  const border = faulty ? 'border-danger' : active ? 'border-ink-soft' : 'border-line';
  return (
    <View
      className={`justify-center rounded-xl border-2 bg-paper px-4 ${tight ? 'py-0.5' : 'py-2'} ${border}`}
    >
      <View className="flex-row justify-between gap-2">
        <AppText size="small" colour="ink-muted" numberOfLines={1} className="shrink">
          {label}
        </AppText>
        {aside !== undefined && (
          <AppText size="small" colour="ink-soft" className="shrink-0">
            {aside}
          </AppText>
        )}
      </View>
      <AppText
        role="status"
        aria-label={`${label}: ${text}${ghost}`}
        size={size}
        strong
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {text}
        <AppText size={size} colour="ink-muted">
          {ghost}
        </AppText>
      </AppText>
    </View>
  );
}
