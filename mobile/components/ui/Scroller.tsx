import { createContext, use, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView } from 'react-native';
import { useFormFactor } from '@/lib/theme';

/** True in a pane that makes do with the height that another leaves. */
export const MakesDo = createContext(false);

interface Props {
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

/** Takes the room that is left, and scrolls what does not fit. Its edge leaves room for a focus ring. */
export function Scroller({ children, ref }: Props): ReactElement {
  const { tight } = useFormFactor();
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      className={`-m-1 ${use(MakesDo) ? 'h-14' : ''}`}
      contentContainerClassName={`grow p-1 ${tight ? 'gap-2' : 'gap-3'}`}
    >
      {children}
    </ScrollView>
  );
}
