import { showMoney } from '@giftcards/rules';
import { OperatorError } from '../operatorError';
import { counted } from '../provisioning/applyEntries';
import type { RunTask } from '../relay/tasks';
import type { OnProgress } from '../taskContext';
import { readBalanceFile, totalOf, type BalanceFile, type ReadingOptions } from './balanceFile';
import type { ImportTerms } from './cells';
import { describeLayout } from './layout';
import type { OpeningBatch } from './openings';
import { describeFile } from './summary';

export interface ImportRequest extends ReadingOptions {
  merchantCode: string;
  fileName: string;
  dryRun?: boolean;
  /** In cents: what the old processor says that the file holds. */
  total?: number;
}

interface NewCards {
  batches: OpeningBatch[];
  cards: number;
  balance: number;
}

/** Leaves out what was imported before, and adds to the file's bad lines. */
async function newCardsOf(
  run: RunTask,
  terms: ImportTerms,
  file: BalanceFile,
  onProgress: OnProgress,
): Promise<NewCards> {
  const fresh: NewCards = {
    batches: [],
    cards: totalOf(file, 'cards'),
    balance: totalOf(file, 'balance'),
  };
  for (const [at, batch] of file.batches.entries()) {
    if (at > 0) onProgress(`Checking the cards: ${Math.floor((100 * at) / file.batches.length)}%`);
    if (batch === '') continue;
    // Or the cards would be held twice.
    file.batches[at] = '';
    const { bad, rest, before } = await run('checkOpenings', { terms, batch });
    for (const line of bad) file.bad.add(line);
    if (rest !== '') fresh.batches.push(rest ?? batch);
    fresh.cards -= before.cards;
    fresh.balance -= before.balance;
  }
  return fresh;
}

/** Tells the operator what it has read before it books anything. Throws `OperatorError`. */
export async function importBalances(
  run: RunTask,
  request: ImportRequest,
  { say, onProgress }: { say: (...lines: string[]) => void; onProgress: OnProgress },
): Promise<void> {
  const terms = await run('importTerms', { merchantCode: request.merchantCode });
  const money = (cents: number): string => showMoney(cents, terms.currency);
  const file = await readBalanceFile(request.fileName, terms, request, onProgress);
  say(...describeLayout(file.layout));
  const { batches, cards, balance } = await newCardsOf(run, terms, file, onProgress);
  file.bad.refuseIfAny();
  say(...describeFile(file, terms));

  const sum = totalOf(file, 'balance');
  const { total = sum } = request;
  if (total !== sum) {
    const gap = `${money(Math.abs(sum - total))} ${sum > total ? 'more' : 'less'}`;
    throw new OperatorError(
      `The file holds ${money(sum)}, which is ${gap} than the --total of ${money(total)}. Nothing was changed.`,
    );
  }
  if (cards === 0) return say('Every card was imported before. Nothing was changed.');
  const before = totalOf(file, 'cards') - cards;
  if (before > 0) say(`Imported before, and left as they are: ${counted(before, 'card')}.`);
  const what = `${counted(cards, 'card')} with ${money(balance)} into ${terms.merchantCode}`;
  if (request.dryRun) return say(`This would import ${what}. Nothing was changed.`);
  await run('bookOpenings', { terms, batches });
  say(`Imported ${what}.`);
}
