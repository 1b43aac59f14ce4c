import { maskCard, MAX_CARD_DIGITS, MIN_CARD_DIGITS, passesLuhn } from '@giftcards/rules';
import { sql } from 'kysely';
import { recordEvent } from '../../services/events';
import { changeRow } from '../lockWaits';
import { OperatorError } from '../operatorError';
import type { TaskContext } from '../taskContext';

export function neverIssued(number: string): OperatorError {
  const hasCheckDigit = number.length >= MIN_CARD_DIGITS && number.length <= MAX_CARD_DIGITS;
  if (hasCheckDigit && !passesLuhn(number))
    return new OperatorError('The card number has a wrong check digit.');
  return new OperatorError(`No merchant has the card ${maskCard(number.slice(-4))}.`);
}

export interface FrozenOutcome {
  merchantCode: string;
  currency: string;
  state: string;
  balance: number;
  points: number;
  changed: boolean;
}

/** `frozen` is kept apart from the card's state, so unfreezing has nothing to restore. */
export async function setFrozen(
  { database, onProgress = () => {} }: Pick<TaskContext, 'database'> & Partial<TaskContext>,
  { number, frozen }: { number: string; frozen: boolean },
): Promise<FrozenOutcome> {
  const changed = await changeRow({ database, onProgress }, 'the card', async (transaction) => {
    const owner = await transaction
      .updateTable('cards')
      .set({ frozen })
      .where('number', '=', number)
      .where('frozen', '<>', frozen)
      .where('replaced_by', 'is', null)
      .returning('merchant_id as merchantId')
      .executeTakeFirst();
    const kind = frozen ? 'card_frozen' : 'card_unfrozen';
    if (owner)
      await recordEvent(transaction, owner, kind, new Date(), { cardLast4: number.slice(-4) });
    return owner !== undefined;
  });
  const card = await database
    .selectFrom('cards')
    .innerJoin('merchants', 'merchants.id', 'cards.merchant_id')
    .select(['code as merchantCode', 'currency', 'state', 'balance', 'points', 'replaced_by'])
    .where('number', '=', number)
    .executeTakeFirst();
  if (!card) throw neverIssued(number);
  const { replaced_by: replacedBy, ...standing } = card;
  if (replacedBy && !frozen) {
    const [old, fresh] = [number, replacedBy].map((each) => maskCard(each.slice(-4)));
    throw new OperatorError(`The card ${old} was replaced by ${fresh}, and stays frozen for good.`);
  }
  return { ...standing, changed };
}

/** How many cards its range holds from `number` on, itself included. */
export async function cardsFrom(
  { database }: TaskContext,
  { number }: { number: string },
): Promise<number> {
  const range = await database
    .selectFrom('card_ranges')
    .select('last_number as last')
    .where('first_number', '<=', number)
    .where('last_number', '>=', number)
    .where(sql`length(first_number)`, '=', number.length)
    .executeTakeFirst();
  if (!range || !passesLuhn(number)) throw neverIssued(number);
  return Number(BigInt(range.last.slice(0, -1)) - BigInt(number.slice(0, -1))) + 1;
}
