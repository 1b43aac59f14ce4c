import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  cover: ReactNode;
  /** There is room for both. Turning the tablet remounts neither. */
  beside?: boolean;
  children: ReactNode;
}

/** Shows `cover` in place of a list, which stays laid out so as to keep its scroll position. */
export function Covered({ cover, beside = false, children }: Props): ReactElement {
  const hidden = Boolean(cover) && !beside;
  return (
    <View className="flex-1 flex-row gap-4">
      <View
        aria-hidden={hidden}
        className={`flex-1 ${hidden ? 'pointer-events-none opacity-0 web:invisible' : 'opacity-100'}`}
      >
        {children}
      </View>
      {cover ? <View className={beside ? 'flex-1' : 'absolute inset-0'}>{cover}</View> : null}
    </View>
  );
}
