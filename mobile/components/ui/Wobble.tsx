import { useEffect, type ReactElement, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { SWING_MS, SWINGS } from '@/lib/theme/motion';

/** Shakes each time `cause` becomes a new fault. Reanimated holds still under reduced motion. */
export function Wobble({ cause, children }: { cause: unknown; children: ReactNode }): ReactElement {
  const offset = useSharedValue(0);
  useEffect(() => {
    if (cause)
      offset.set(withSequence(...SWINGS.map((to) => withTiming(to, { duration: SWING_MS }))));
  }, [cause, offset]);
  const style = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
