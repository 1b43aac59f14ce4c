import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

const FOCUS_RING =
  'web:focus-visible:outline web:focus-visible:outline-[3px] web:focus-visible:outline-offset-2 web:focus-visible:outline-ink';

/** Anything that can be tapped: it has a role, a focus ring and a pressed look. */
export function Touchable({ className = '', ...rest }: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={`active:opacity-70 web:touch-manipulation web:select-none ${FOCUS_RING} ${className}`}
      {...rest}
    />
  );
}
