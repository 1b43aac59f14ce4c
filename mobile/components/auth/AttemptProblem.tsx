import type { ReactElement } from 'react';
import { Notice, Wobble } from '@/components/ui';
import type { Attempt } from '@/lib/session/useAttempt';

export function AttemptProblem({ attempt }: { attempt: Attempt }): ReactElement | null {
  if (attempt.problem === null) return null;
  return (
    <Wobble cause={attempt.failure}>
      <Notice text={attempt.problem} />
    </Wobble>
  );
}
