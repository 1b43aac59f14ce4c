import type { ReactElement, ReactNode } from 'react';
import { AppText, Panel } from '@/components/ui';

export function Topic({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Panel>
      <AppText role="heading" aria-level={2} size="lead" strong>
        {title}
      </AppText>
      {children}
    </Panel>
  );
}
