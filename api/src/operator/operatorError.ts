/** A refusal whose message is written for the operator, and shown without a stack. */
export class OperatorError extends Error {}

export interface Problem {
  /** The place in the program file, such as `['staff', 2, 'role']`. */
  path: (string | number)[];
  message: string;
}

export function showProblem({ path, message }: Problem): string {
  const steps = path.map((step) => (typeof step === 'number' ? `[${step}]` : `.${step}`));
  return `${steps.join('').replace(/^\./, '') || 'the file'} ${message}`;
}

export class ProgramRefused extends OperatorError {
  constructor(readonly problems: Problem[]) {
    super(problems.map(showProblem).join('\n'));
  }
}

export function refuseIfAny(problems: Problem[]): void {
  if (problems.length > 0) throw new ProgramRefused(problems);
}
