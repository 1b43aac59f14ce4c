import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useFormFactor } from '@/lib/theme';
import { MakesDo } from './Scroller';

type Side = 'first' | 'second';

interface Props extends Record<Side, ReactNode> {
  /** The pane where the work is. Stacked, it gets the height that it needs, and the other the rest. */
  main: Side;
  /** The main pane is a list, which takes all the height that the other leaves. */
  fills?: boolean;
}

/** Side by side on a tablet in landscape, else stacked. Turning the tablet remounts nothing. */
export function Panes(props: Props): ReactElement {
  const { wide, tight } = useFormFactor();
  const gap = tight ? 'gap-2' : 'gap-4';

  function pane(side: Side): ReactElement {
    const makesDo = !wide && side !== props.main;
    const stacked = props.fills ? (makesDo ? 'shrink' : 'flex-1') : makesDo ? 'grow' : 'shrink';
    const share = wide ? 'flex-1' : stacked;
    return (
      <View className={`${gap} ${share}`}>
        <MakesDo value={makesDo}>{props[side]}</MakesDo>
      </View>
    );
  }

  return (
    <View className={`flex-1 ${gap} ${wide ? 'flex-row' : ''}`}>
      {pane('first')}
      {pane('second')}
    </View>
  );
}
