import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { palette, TONES, type Tone } from '@/lib/theme';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ icon: Icon, tone = 'accent', size = 56 }: Props): ReactElement {
  const { ink, ground } = TONES[tone];
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: palette[ground] }}
    >
      <Icon color={palette[tone === 'accent' ? 'accent-bright' : ink]} size={size / 2} />
    </View>
  );
}
