import { cardStateSchema, type CardState } from '@giftcards/rules';
import { Command, InvalidArgumentError } from 'commander';
import { importBalances } from '../operator/import/importBalances';
import type { Field } from '../operator/import/layout';
import { withTasks } from '../operator/relay/reachDatabase';
import { existingLedger, signedAmount } from './settings';
import { progress, say } from './terminal';

const NAMEABLE = ['number', 'balance', 'points', 'phone', 'state', 'currency'] satisfies Field[];

type StateMeaning = [word: string, state: CardState];
type Options = Partial<Record<`${(typeof NAMEABLE)[number]}Column`, string>> & {
  dryRun?: true;
  total?: number;
  cents?: true;
  state?: StateMeaning[];
};

function addMeaning(text: string, earlier: StateMeaning[] = []): StateMeaning[] {
  const [, word = '', state] = /^(.*)=\s*(\w+)$/.exec(text) ?? [];
  const { data } = cardStateSchema.safeParse(state?.toLowerCase());
  if (data) return [...earlier, [word, data]];
  throw new InvalidArgumentError('It must be WORD=active, WORD=inactive or WORD=frozen.');
}

async function importFile(
  merchantCode: string,
  fileName: string,
  options: Options,
  command: Command,
): Promise<void> {
  const columns = Object.fromEntries(NAMEABLE.map((field) => [field, options[`${field}Column`]]));
  const request = { ...options, merchantCode, fileName, columns, states: options.state ?? [] };
  await withTasks(existingLedger(command), (run) =>
    importBalances(run, request, { say, onProgress: progress }),
  );
}

export const importCommand = new Command('import')
  .description("book opening balances from another processor's CSV, all or nothing")
  .argument('<merchant>', 'the merchant code')
  .argument('<file>', 'CSV with number and balance, and optionally points, phone and state')
  .option('--dry-run', 'check the file and print its totals, changing nothing')
  .option('--total <amount>', 'refuse unless the balances add up to this, as 1234.50', signedAmount)
  .option('--cents', 'the balances are whole cents')
  .option('--state <word=state>', "what one of the file's states means; repeatable", addMeaning)
  .action(importFile);

for (const field of NAMEABLE) {
  const orNone = field === 'number' ? '' : ', or "none"';
  importCommand.option(`--${field}-column <name>`, `its heading or its position from 1${orNone}`);
}
