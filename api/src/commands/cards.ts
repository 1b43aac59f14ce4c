import { stepCardNumber } from '@giftcards/rules';
import { Command } from 'commander';
import { counted } from '../operator/provisioning/applyEntries';
import { OperatorError } from '../operator/operatorError';
import { MAX_RANGE_CARDS } from '../operator/provisioning/programFileSchema';
import { cardNumberArgument, numberFrom, run } from './settings';
import { pour } from './terminal';

const CARDS_PER_WRITE = 10_000;
/** An expiry of December 2049, then the service code of a private card, which no bank takes. */
const TRACK_DATA = '4912701';

/** Every cell is digits and sentinels, so none needs quoting. */
function* cardMakerCsv(first: string, count: number): Generator<string> {
  yield 'number,barcode,track2\n';
  for (let done = 0; done < count; done += CARDS_PER_WRITE) {
    const length = Math.min(CARDS_PER_WRITE, count - done);
    yield Array.from({ length }, (_, step) => stepCardNumber(first, done + step))
      .map((number) => `${number},${number},;${number}=${TRACK_DATA}?\n`)
      .join('');
  }
}

async function cards(
  groups: string[],
  options: { count?: number },
  command: Command,
): Promise<void> {
  const number = cardNumberArgument(groups);
  const issued = await run(command, 'cardsFrom', { number });
  const { count = issued } = options;
  if (count > issued)
    throw new OperatorError(`The range has only ${counted(issued, 'card')} from this one on.`);
  await pour(cardMakerCsv(number, count));
}

export const cardsCommand = new Command('cards')
  .description('write issued cards as CSV for the card maker: number, barcode and track 2')
  .argument('<first...>', 'the card to start from')
  .option(
    '--count <n>',
    'how many cards; by default, to the end of the range',
    numberFrom(1, MAX_RANGE_CARDS),
  )
  .action(cards);
