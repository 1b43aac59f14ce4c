import { scrubNumbers } from '@giftcards/rules';
import { FolderError } from '../database/embeddedLock';
import { DatabaseUnavailable } from '../database/errors';

/** A refusal whose message is written for the operator, and shown without a stack. */
export class OperatorError extends Error {}

/** What to print: the message where it says enough, as for a missing file; otherwise the stack. */
export function describeFailure(error: unknown): string {
  if (!(error instanceof Error)) return scrubNumbers(String(error));
  const expected = [OperatorError, FolderError, DatabaseUnavailable];
  if (expected.some((kind) => error instanceof kind) || 'syscall' in error) return error.message;
  // `severity` marks PostgreSQL's own errors, such as a wrong password in DATABASE_URL.
  return scrubNumbers('severity' in error ? `PostgreSQL says: ${error.message}` : `${error.stack}`);
}

export interface Problem {
  /** The place in the program file, such as `['staff', 2, 'role']`. */
  path: (string | number)[];
  message: string;
}

export function showProblem({ path, message }: Problem): string {
  const steps = path.map((step) => (typeof step === 'number' ? `[${step}]` : `.${step}`));
  return `${steps.join('').replace(/^\./, '') || 'the file'} ${message}`;
}

export const MAX_PROBLEMS_SHOWN = 20;

export class ProgramRefused extends OperatorError {
  constructor(readonly problems: Problem[]) {
    super(problems.map(showProblem).join('\n'));
  }
}

/** Looks no further than one problem past those that are shown. */
export function refuseIfAny(...sources: Iterable<Problem>[]): void {
  const found: Problem[] = [];
  for (const problems of sources) {
    for (const problem of problems) {
      if (found.push(problem) > MAX_PROBLEMS_SHOWN) throw new ProgramRefused(found);
    }
  }
  if (found.length > 0) throw new ProgramRefused(found);
}
