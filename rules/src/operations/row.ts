// The shape of a row of the table of operations.
import type { z } from 'zod';
import { allow, CARD_NOT_IN_PROGRAM, deny, type Refusal, type Verdict } from '../refusals';
import { cardNumberField, type Role } from '../wire/fields';
import { unmetDemand, type CardDemands, type Figures } from './cardRules';
import type { CardEffect, CardStanding, Catalog, EntryDraft, Facts } from './facts';
import type { ProgramTerms, Subjects } from './facts';
import type { Voiding } from './voidRules';

export type RequestOf<Fields extends z.ZodRawShape> = z.infer<z.ZodObject<Fields>>;

interface Outline<Fields> extends Omit<CardDemands, 'needs'> {
  /** The least rights that can post it. The operator's types are never posted at a counter. */
  postedBy: Role | 'operator';
  /** Why a clerk needs an approval for this amount; null if they do not. */
  clerkObstacle?(amount: number, catalog: Catalog, terms: ProgramTerms): Refusal | null;
  /** The request's fields, beside `clientRef`, `shiftId` and `type`. */
  fields: Fields;
  /** The shift's net that takes its change of balance, and its column in the sales report. */
  register: { net: 'netSales' | 'netRedeems'; column: string } | null;
  voiding: Voiding;
  /** It is two entries that count as one: the first takes from a card what the second gives another. */
  transfers?: true;
  /** It can also move the balance and the points the other way. Only its entry says which. */
  signed?: true;
}

export interface OperationRow<Fields extends z.ZodRawShape> extends Outline<Fields> {
  /** What must be read for `judge`. */
  subjects(request: RequestOf<Fields>): Subjects;
  /** The entries, on any number of cards. They land all or none. */
  judge(request: RequestOf<Fields> & Catalog, facts: Facts): Verdict<EntryDraft[]>;
}

type Rule<Input, Value> = (input: Input, card: CardStanding, terms: ProgramTerms) => Verdict<Value>;
type OnCard<Fields> = Fields & { cardNumber: z.ZodString };
type Judged = CardEffect & Pick<EntryDraft, 'amount' | 'details'>;

export interface CardRow<Fields extends z.ZodRawShape, Input>
  extends OperationRow<OnCard<Fields>>, CardDemands {
  /** `judge`, for a card that is already in hand. */
  judgeCard: Rule<Input, Judged>;
}

export function row<Fields extends z.ZodRawShape>(
  definition: OperationRow<Fields>,
): OperationRow<Fields> {
  return definition;
}

/** The row of an operation that makes one entry, on the card that its `cardNumber` names. */
export function onOneCard<Fields extends z.ZodRawShape, Input>(
  // The second `rule` holds the fields to what the rule reads.
  definition: Outline<Fields> &
    CardDemands & { rule: Rule<Input, Figures> } & {
      rule: Rule<RequestOf<NoInfer<Fields>> & Catalog, Figures>;
    },
): CardRow<Fields, Input> {
  const judgeCard: Rule<Input, Judged> = (input, card, terms) => {
    const obstacle = unmetDemand(card, definition);
    const verdict = obstacle ? deny(obstacle) : definition.rule(input, card, terms);
    if (!verdict.ok) return verdict;
    const { amount, points = 0, details } = verdict.value;
    // Adding 0 turns a product of -0 into 0.
    const balanceDelta = definition.balance * amount + 0;
    const pointsDelta = definition.points * points + 0;
    return allow({ stateAfter: 'active', balanceDelta, pointsDelta, amount, details });
  };
  const numberIn = (request: object): string => (request as { cardNumber: string }).cardNumber;
  return {
    ...definition,
    fields: { cardNumber: cardNumberField, ...definition.fields },
    judgeCard,
    subjects: (request) => ({ cardNumbers: [numberIn(request)], originalIds: [] }),
    judge(request, { cards, terms }) {
      const cardNumber = numberIn(request);
      const card = cards.get(cardNumber);
      const verdict = card ? judgeCard(request as Input, card, terms) : deny(CARD_NOT_IN_PROGRAM);
      return verdict.ok ? allow([{ cardNumber, ...verdict.value }]) : verdict;
    },
  };
}
