import { resolve } from 'node:path';
import { readAmount, wholeNumber } from '@giftcards/rules';
import { InvalidArgumentError, Option, type Command } from 'commander';
import { z } from 'zod';
import { nameOf, type DatabaseLocation } from '../operator/openDatabase';
import { OperatorError } from '../operator/operatorError';
import { cardNumberText } from '../operator/provisioning/programFileSchema';
import { withTasks, type Destination } from '../operator/relay/reachDatabase';
import type { TaskInput, TaskName, TaskOutput } from '../operator/relay/tasks';
import { progress } from './terminal';

/** Lets commander check an argument against a schema, and report it as a mistake in usage. */
export function checkedBy<Value>(schema: z.ZodType<Value>): (text: string) => Value {
  return (text) => {
    const result = schema.safeParse(text);
    if (result.success) return result.data;
    throw new InvalidArgumentError(`It ${result.error.issues[0]?.message}.`);
  };
}

export function numberFrom(min: number, max: number): (text: string) => number {
  return checkedBy(
    z
      .string()
      .transform((text) => (/^[+-]?\d+$/.test(text) ? Number(text) : NaN))
      .pipe(wholeNumber(min, max)),
  );
}

/** In cents. */
export function signedAmount(text: string): number {
  const reading = readAmount(text.replace(/^\+(?!-)/, ''), { signed: true });
  if ('cents' in reading) return reading.cents;
  throw new InvalidArgumentError('It must be an amount with at most two decimals, as 12.50.');
}

/** Checked here because commander would print a refused number in full. */
export function cardNumberArgument(groups: string[]): string {
  const { data, error } = cardNumberText.safeParse(groups.join(''));
  if (error) throw new OperatorError(`The card number ${error.issues[0]?.message}.`);
  return data;
}

export function dataOption(): Option {
  return new Option('--data <dir>', "the embedded database's folder, unless DATABASE_URL is set")
    .env('GIFTCARDS_DATA')
    .default('giftcards-data');
}

export function portOption(): Option {
  return new Option('--port <n>', 'the port to listen on; 0 takes a free one')
    .env('PORT')
    .argParser(numberFrom(0, 65_535))
    .default(4180);
}

export function dataFolder(command: Command): string {
  return resolve(command.optsWithGlobals<{ data: string }>().data);
}

export function databaseUrl(): string | null {
  const url = process.env.DATABASE_URL || null;
  if (url === null || /^postgres(ql)?:\/\//.test(url)) return url;
  throw new OperatorError('DATABASE_URL must start with postgres:// or postgresql://.');
}

/** The database that the command line and the environment name. It tells the operator which. */
export function databaseLocation(command: Command): DatabaseLocation {
  const url = databaseUrl();
  const location = url ? { url } : { folder: dataFolder(command) };
  const overruled = url && command.getOptionValueSourceWithGlobals('data') === 'cli';
  console.error(
    `Using ${nameOf(location)}${overruled ? ', as DATABASE_URL overrules --data' : ''}.`,
  );
  return location;
}

export function existingLedger(command: Command): Destination {
  return { location: databaseLocation(command), onProgress: progress, mustExist: true };
}

export function run<Name extends TaskName>(
  command: Command,
  name: Name,
  input: TaskInput<Name>,
): Promise<TaskOutput<Name>> {
  return withTasks(existingLedger(command), (runTask) => runTask(name, input));
}
