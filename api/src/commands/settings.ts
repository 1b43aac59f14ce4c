import { resolve } from 'node:path';
import { wholeNumber } from '@giftcards/rules';
import { InvalidArgumentError, Option, type Command } from 'commander';
import { z } from 'zod';
import { runTask, type DatabaseLocation } from '../operator/openDatabase';
import { OperatorError } from '../operator/operatorError';
import { cardNumberText } from '../operator/provisioning/programFileSchema';
import type { TaskCall, TaskName, TaskOutput } from '../operator/relay/tasks';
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
      .transform((text) => (/^\d+$/.test(text) ? Number(text) : NaN))
      .pipe(wholeNumber(min, max)),
  );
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

export function databaseLocation(command: Command): DatabaseLocation {
  const url = process.env.DATABASE_URL;
  if (!url) return { folder: dataFolder(command) };
  if (!/^postgres(ql)?:\/\//.test(url)) {
    throw new OperatorError('DATABASE_URL must start with postgres:// or postgresql://.');
  }
  if (command.getOptionValueSourceWithGlobals('data') === 'cli') {
    console.error('DATABASE_URL is set, so --data is not used.');
  }
  return { url };
}

/** Runs a task against the database that the command line and the environment name. */
export function run<Name extends TaskName>(
  command: Command,
  name: Name,
  input: TaskCall<Name>['input'],
): Promise<TaskOutput<Name>> {
  return runTask(databaseLocation(command), { name, input }, progress);
}
