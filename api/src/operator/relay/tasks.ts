import { applyProgram, type AppliedProgram } from '../provisioning/applyProgram';
import { cardsFrom, setFrozen } from '../provisioning/issuedCards';
import { withProgramSource, type ProgramSource } from '../provisioning/programFile';
import { replacePassword } from '../provisioning/replacePassword';
import { salesReport } from '../reports/salesReport';
import { writeBackup } from '../backup/writeBackup';
import type { TaskContext } from '../taskContext';
import { verifyLedger } from '../reports/verifyLedger';

function applySource(
  { database, onProgress }: TaskContext,
  source: ProgramSource,
): Promise<AppliedProgram> {
  return withProgramSource(source, (draft) => applyProgram(database, draft, onProgress));
}

/**
 * What the commands do to the database. Input and output are plain JSON, so that a task can run in
 * the server that holds an embedded database.
 */
const TASKS = {
  applySource,
  cardsFrom,
  replacePassword,
  salesReport,
  setFrozen,
  verifyLedger,
  writeBackup,
};

export type TaskName = keyof typeof TASKS;
export type TaskOutput<Name extends TaskName> = Awaited<ReturnType<(typeof TASKS)[Name]>>;

export interface TaskCall<Name extends TaskName = TaskName> {
  name: Name;
  input: Parameters<(typeof TASKS)[Name]>[1];
}

export function performTask<Name extends TaskName>(
  context: TaskContext,
  { name, input }: TaskCall<Name>,
): Promise<TaskOutput<Name>> {
  const task = TASKS[name] as (context: TaskContext, input: unknown) => Promise<TaskOutput<Name>>;
  return task(context, input);
}
