import { showMoney, showPoints } from '@giftcards/rules';
import { counted } from '../provisioning/applyEntries';
import { totalOf, type BalanceFile } from './balanceFile';
import { quoted, wordOf, type ImportTerms } from './cells';

/** The counts and totals that the operator holds against the old processor's. */
export function describeFile(file: BalanceFile, { currency, maxBalance }: ImportTerms): string[] {
  const figures = (cards: number, balance: number, points: number): string =>
    `${counted(cards, 'card')}, ${showMoney(balance, currency)}, ${showPoints(points)}`;
  const hasStates = file.layout.columns.state !== undefined;
  const byState = Object.entries(file.byState)
    .filter(([, { cards }]) => cards > 0)
    .map(([state, { cards, balance, points, words }]) => {
      const spellings = [...words].map((word) => (word === '' ? 'blank' : quoted(word)));
      const isPlain = !hasStates || [...words].every((word) => wordOf(word) === state);
      const source = isPlain ? '' : ` (read from ${spellings.sort().join(', ')})`;
      return `  ${`${state}:`.padEnd(10)}${figures(cards, balance, points)}${source}`;
    });
  const { skipped, repeated, aboveLimit, phones } = file.counts;
  const notes: [count: number, note: string][] = [
    [phones, `With a phone number: ${counted(phones, 'card')}.`],
    [skipped, `Skipped: ${counted(skipped, 'row')} with no card.`],
    [repeated, `Counted once: ${counted(repeated, 'row')} that only repeated another.`],
    [
      aboveLimit,
      `Above the program's ${showMoney(maxBalance, currency)} limit: ${counted(aboveLimit, 'card')}. If the amounts are cents, add --cents.`,
    ],
  ];
  return [
    ...byState,
    `  total:    ${figures(totalOf(file, 'cards'), totalOf(file, 'balance'), totalOf(file, 'points'))}`,
    ...notes.filter(([count]) => count > 0).map(([, note]) => note),
  ];
}
