import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useFormFactor } from '@/lib/theme';

interface Props {
  first: ReactNode;
  second: ReactNode;
}

/** Side by side on a tablet in landscape, else stacked. Turning the tablet remounts nothing. */
export function Panes({ first, second }: Props): ReactElement {
  const { wide, phone } = useFormFactor();
  const gap = phone ? 'gap-2' : 'gap-4';
  const pane = `${gap} ${wide ? 'flex-1' : ''}`;
  return (
    <View className={`grow ${gap} ${wide ? 'flex-row' : ''}`}>
      <View className={pane}>{first}</View>
      <View className={`${pane} grow`}>{second}</View>
    </View>
  );
}
