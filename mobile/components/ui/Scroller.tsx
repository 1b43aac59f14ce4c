import {
  createContext,
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView } from 'react-native';
import { useFormFactor } from '@/lib/theme';
import { InSight } from './Kept';

/** True in a pane that makes do with the height that another leaves. */
export const MakesDo = createContext(false);

interface Props {
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

/** Takes the room that is left, and scrolls what does not fit. Its edge leaves room for a focus ring. */
export function Scroller({ children, ref }: Props): ReactElement {
  const { tight } = useFormFactor();
  const view = useRef<ScrollView>(null);
  useImperativeHandle(ref, () => view.current as ScrollView, []);
  const inSight = use(InSight);
  // One that was kept out of sight comes back at its top, as a new one would.
  useEffect(
    () => (inSight ? undefined : () => view.current?.scrollTo({ y: 0, animated: false })),
    [inSight],
  );
  return (
    <ScrollView
      ref={view}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      className={`-m-1 ${use(MakesDo) ? 'h-14' : ''}`}
      contentContainerClassName={`grow p-1 ${tight ? 'gap-2' : 'gap-3'}`}
    >
      {children}
    </ScrollView>
  );
}
