import { adjustCard } from '../adjustCard';
import { bookOpenings } from '../import/bookOpenings';
import { checkOpenings, importTerms } from '../import/checkOpenings';
import { cardsFrom, setFrozen } from '../provisioning/issuedCards';
import { changedGuests } from '../provisioning/applyGuests';
import { planProgram, unknownCards } from '../provisioning/planProgram';
import { replacePassword } from '../provisioning/replacePassword';
import { writeProgram } from '../provisioning/writeProgram';
import type { TaskContext } from '../taskContext';

/**
 * What the commands change, or look up quickly. Input and output are plain JSON, so that a task can run in
 * the server that holds an embedded database.
 */
const TASKS = {
  adjustCard,
  bookOpenings,
  cardsFrom,
  changedGuests,
  checkOpenings,
  importTerms,
  planProgram,
  unknownCards,
  replacePassword,
  setFrozen,
  writeProgram,
};

export type TaskName = keyof typeof TASKS;
export type TaskOutput<Name extends TaskName> = Awaited<ReturnType<(typeof TASKS)[Name]>>;

export type TaskInput<Name extends TaskName> = Parameters<(typeof TASKS)[Name]>[1];

export type RunTask = <Name extends TaskName>(
  name: Name,
  input: TaskInput<Name>,
) => Promise<TaskOutput<Name>>;

export function tasksOn(context: TaskContext): RunTask {
  return (name, input) => TASKS[name](context, input as never) as Promise<never>;
}
