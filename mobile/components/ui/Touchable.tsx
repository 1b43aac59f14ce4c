import { use, useLayoutEffect, useRef, type ReactElement } from 'react';
import { Platform, Pressable, type GestureResponderEvent, type PressableProps } from 'react-native';
import { noteActivity } from '@/lib/platform/activity';
import { keyStream } from '@/lib/reader/keyStream';
import { admitTap } from '@/lib/reader/tapGuard';
import { InSight } from './Kept';

const FOCUS_RING =
  'web:focus-visible:outline web:focus-visible:outline-[3px] web:focus-visible:outline-offset-2 web:focus-visible:outline-ink';

export interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
  /** Controls that share this name take taps in quick succession. Any other takes one of a double tap. */
  run?: string;
}

/** Anything that can be tapped: it has a role, a focus ring and a pressed look. */
export function Touchable({ className = '', onPress, run, ...rest }: TouchableProps): ReactElement {
  const says = rest['aria-label'];
  const enabled = use(InSight) && !rest.disabled;
  const current = useRef<{ says?: string; onPress: () => void }>(null);
  useLayoutEffect(() => {
    current.current = enabled ? { says, onPress } : null;
    return () => void (current.current = null);
  });

  function press(event?: GestureResponderEvent): void {
    noteActivity();
    // A press by keyboard or screen reader has no place.
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    if (event && x && y && !admitTap({ x, y, at: event.timeStamp, run })) return;
    // Keys that came first may change what the control would do, and then the tap was not for that.
    keyStream.afterKeys(() => current.current?.says === says && current.current?.onPress());
  }

  // On Android a reader's Tab lands here, and its Enter would click. Without `focusable` nothing
  // hears a click, TalkBack's included, so that comes as an action.
  const deafToKeys = Platform.OS === 'android' && {
    focusable: false,
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: () => press(),
  };

  return (
    <Pressable
      role="button"
      className={`active:opacity-70 web:touch-manipulation web:select-none ${FOCUS_RING} ${className}`}
      onPress={press}
      {...deafToKeys}
      {...rest}
    />
  );
}
