import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsDrawn } from '@/lib/theme/useIsDrawn';

/** False inside a `Kept` that is out of sight, where nothing may take a tap, a key or the camera. */
export const InSight = createContext(true);

const HIDDEN = { display: 'none' } as const;

interface Props {
  shown: boolean;
  className: string;
  children: ReactNode;
}

/** Keeps its children built while they are not shown, since building is most of the wait for them. */
export function Kept({ shown, className, children }: Props): ReactElement {
  const inSight = use(InSight) && shown;
  const isDrawn = useIsDrawn();
  return (
    <View className={className} style={shown ? null : HIDDEN}>
      <InSight value={inSight}>{(shown || isDrawn) && children}</InSight>
    </View>
  );
}
