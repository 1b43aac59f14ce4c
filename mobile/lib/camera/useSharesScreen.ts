import { Dimensions, Platform, useWindowDimensions } from 'react-native';

/**
 * An iPad withholds its camera from an app that shares the screen. expo-camera neither asks for
 * it there nor reports the interruption, so the window's size is the only sign.
 */
export function useSharesScreen(): boolean {
  const window = useWindowDimensions();
  const screen = Dimensions.get('screen');
  return Platform.OS === 'ios' && window.width * window.height < screen.width * screen.height;
}
