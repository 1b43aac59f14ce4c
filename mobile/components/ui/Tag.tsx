import type { ReactElement } from 'react';
import { View } from 'react-native';
import { palette, TONES, type Tone } from '@/lib/theme';
import { AppText } from './AppText';

export function Tag({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactElement {
  const { ink, ground } = TONES[tone];
  return (
    <View className="rounded-full px-3 py-1" style={{ backgroundColor: palette[ground] }}>
      <AppText size="small" strong colour={ink}>
        {label}
      </AppText>
    </View>
  );
}
