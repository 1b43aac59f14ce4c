import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { palette, TONES, useFormFactor, type Tone } from '@/lib/theme';
import { AppText } from './AppText';

export interface NoticeProps {
  text: string;
  /** What to do about it. */
  advice?: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Runs edge to edge, under the header. */
  banner?: boolean;
  /** As tall with one line as with two, for a place whose words change while keys are pressed. */
  steady?: boolean;
  children?: ReactNode;
}

export function Notice({
  text,
  advice,
  tone = 'danger',
  icon,
  banner = false,
  steady = false,
  children,
}: NoticeProps): ReactElement {
  const { tight } = useFormFactor();
  const { ink, ground } = TONES[tone];
  const urgent = tone === 'danger' || tone === 'caution';
  const Icon = icon ?? (urgent ? CircleAlert : Info);
  return (
    <View
      className={`${!steady ? 'min-h-11' : tight ? 'min-h-12' : 'min-h-16'} flex-row items-center gap-3 ${tight ? 'py-1' : 'py-2'} ${banner ? 'px-5' : 'rounded-xl px-3'}`}
      style={{ backgroundColor: palette[ground] }}
    >
      <Icon color={palette[ink]} size={20} />
      <View
        role={urgent ? 'alert' : 'status'}
        aria-live="polite"
        className={`flex-1 ${banner ? 'flex-row flex-wrap items-baseline gap-x-3' : ''}`}
      >
        <AppText size={tight ? 'small' : 'body'} strong colour={ink} className="shrink">
          {text}
        </AppText>
        {advice !== undefined && (
          <AppText size="small" colour="ink-soft" className="shrink">
            {advice}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
