import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import { useFormFactor } from '@/lib/theme';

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
      className="-m-1"
      contentContainerClassName={`grow p-1 ${tight ? 'gap-2' : 'gap-3'}`}
    >
      {children}
    </ScrollView>
  );
}
