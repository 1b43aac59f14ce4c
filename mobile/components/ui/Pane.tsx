import type { ReactElement, ReactNode } from 'react';
import { Panel } from './Panel';
import { Scroller } from './Scroller';

interface Props {
  /** The main button and any refusal. They stay in view while the rest scrolls. */
  footer?: ReactNode;
  /** The only pane of its screen: centred, and no taller than what it holds. */
  alone?: boolean;
  children: ReactNode;
}

export function Pane({ footer, alone = false, children }: Props): ReactElement {
  return (
    <Panel className={`shrink ${alone ? 'my-auto w-full max-w-xl self-center' : 'grow'}`}>
      <Scroller>{children}</Scroller>
      {footer}
    </Panel>
  );
}
