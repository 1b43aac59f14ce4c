import { groupThousands, stepCardNumber, type CardKind } from '@giftcards/rules';
import { sql, type RawBuilder } from 'kysely';
import type { Row } from '../../database/tables';
import { counted, type Applying } from './applyEntries';
import { ProgramRefused, refuseIfAny, type Problem } from '../operatorError';
import { spanFitsPrefixes, spanOf, spansOverlap } from './programFileChecks';
import type { CardSpan, ProgramSettings } from './programFileChecks';
import type { ProgramFile } from './programFileSchema';

const CARDS_PER_STATEMENT = 25_000;

type Merchant = Pick<Applying, 'database' | 'merchantId'>;
type WantedRange = ProgramFile['cardRanges'][number];
type StoredRange = Row<'card_ranges'> & CardSpan & { merchantCode: string };

/** Cards already issued that are to become another kind. `at` is the range's place in the file. */
export interface KindChange {
  stored: StoredRange;
  kind: CardKind;
  at: number;
}

/** Loyalty-only cards are never sold, so they are issued active. */
function issuedAs(kind: CardKind): RawBuilder<unknown> {
  const active = kind === 'loyalty';
  return sql`${kind}::card_kind, ${active ? 'active' : 'inactive'}::card_state,
    case when ${active}::boolean then now() end`;
}

/** A range is known by its first card. */
function isSameRange(stored: StoredRange, merchantId: string, wanted: WantedRange): boolean {
  return stored.merchant_id === merchantId && stored.first === wanted.first;
}

function clashes(program: ProgramSettings, merchantId: string, stored: StoredRange[]): Problem[] {
  const problems: Problem[] = [];
  for (const [at, wanted] of program.cardRanges.entries()) {
    const span = spanOf(wanted);
    for (const other of stored.filter((each) => spansOverlap(span, each))) {
      if (!isSameRange(other, merchantId, wanted)) {
        const message = `overlaps ${other.merchantCode}'s range ${other.first} to ${other.last}`;
        problems.push({ path: ['cardRanges', at], message });
      } else if (wanted.count < other.card_count) {
        const message = `is below the ${other.card_count} already issued; a range can only grow`;
        problems.push({ path: ['cardRanges', at, 'count'], message });
      }
    }
  }
  for (const issued of stored.filter((each) => each.merchant_id === merchantId)) {
    if (spanFitsPrefixes(issued, program.merchant.cardPrefixes)) continue;
    const message = `no longer covers the issued cards ${issued.first} to ${issued.last}`;
    problems.push({ path: ['merchant', 'cardPrefixes'], message });
  }
  return problems;
}

export function isCardOf({ first, last }: CardSpan): RawBuilder<boolean> {
  return sql`(number between ${first} and ${last} and length(number) = ${first.length})`;
}

async function refuseIfUsed(
  { database, merchantId }: Merchant,
  { stored, at }: KindChange,
): Promise<void> {
  const used = await sql`
    select from cards where merchant_id = ${merchantId} and ${isCardOf(stored)} and revision > 0
    limit 1`.execute(database);
  if (used.rows.length === 0) return;
  const message = `cannot change from "${stored.kind}": cards of this range have held money or points`;
  throw new ProgramRefused([{ path: ['cardRanges', at, 'kind'], message }]);
}

/** An imported card is in no range, so only the cards themselves show the clash. */
async function refuseIfTaken(
  { database, merchantId }: Merchant,
  span: CardSpan,
  at: number,
): Promise<void> {
  const { rows } = await sql<{ code: string }>`
    select code from cards join merchants on id = merchant_id
    where merchant_id <> ${merchantId} and ${isCardOf(span)} limit 1`.execute(database);
  refuseIfAny(
    rows.map(({ code }) => ({
      path: ['cardRanges', at],
      message: `overlaps cards that ${code} imported`,
    })),
  );
}

/** The cards must be locked, or a sale could land between the check and the change. */
export async function changeKind(applying: Applying, change: KindChange): Promise<void> {
  const { database, merchantId, changes } = applying;
  const { stored, kind } = change;
  await refuseIfUsed(applying, change);
  await sql`
    update cards set (kind, state, activated_at) = (${issuedAs(kind)})
    where merchant_id = ${merchantId} and ${isCardOf(stored)}`.execute(database);
  changes.push(`Changed the cards from ${stored.first}: kind "${stored.kind}" → "${kind}"`);
}

async function issueCards(
  { database, merchantId, changes, onProgress }: Applying,
  { first, count, kind }: WantedRange,
  alreadyIssued: number,
): Promise<void> {
  let added = 0;
  for (let done = alreadyIssued; done < count; done += CARDS_PER_STATEMENT) {
    if (done > alreadyIssued) {
      onProgress(`Issuing cards: ${groupThousands(String(done))} of ${counted(count, 'card')}`);
    }
    const length = Math.min(CARDS_PER_STATEMENT, count - done);
    const numbers = Array.from({ length }, (_, step) => stepCardNumber(first, done + step));
    const { numAffectedRows } = await sql`
      insert into cards (merchant_id, number, kind, state, activated_at)
      select ${merchantId}, number, ${issuedAs(kind)} from (
        select string_to_table(${numbers.join()}, ',') collate "C" as number
        except all select number from cards
        where ${isCardOf({ first: numbers[0] ?? '', last: numbers.at(-1) ?? '' })}
      ) unissued order by number`.execute(database);
    added += Number(numAffectedRows);
  }
  // The planner's figures would otherwise describe a far smaller table.
  if (count - alreadyIssued > CARDS_PER_STATEMENT) await sql`analyze cards`.execute(database);
  const span = `${stepCardNumber(first, alreadyIssued)} to ${stepCardNumber(first, count - 1)}`;
  const imported = count - alreadyIssued - added;
  const kept = imported > 0 ? `, beside ${counted(imported, 'imported card')} left unchanged` : '';
  changes.push(`Added ${counted(added, 'card')} of kind "${kind}", ${span}${kept}`);
}

/** Refuses ranges that the database rules out. Returns the stored range, if any, of each listed. */
export async function checkCardRanges(
  merchant: Merchant,
  program: ProgramSettings,
): Promise<(StoredRange | undefined)[]> {
  const { database, merchantId } = merchant;
  const everyRange = await database
    .selectFrom('card_ranges')
    .innerJoin('merchants', 'merchants.id', 'card_ranges.merchant_id')
    .selectAll('card_ranges')
    .select(['first_number as first', 'last_number as last', 'merchants.code as merchantCode'])
    .execute();
  refuseIfAny(clashes(program, merchantId, everyRange));

  const matches = [];
  for (const [at, wanted] of program.cardRanges.entries()) {
    const stored = everyRange.find((each) => isSameRange(each, merchantId, wanted));
    if (stored && stored.kind !== wanted.kind) {
      await refuseIfUsed(merchant, { stored, kind: wanted.kind, at });
    }
    if (wanted.count > (stored?.card_count ?? 0)) await refuseIfTaken(merchant, spanOf(wanted), at);
    matches.push(stored);
  }
  return matches;
}

/** Issues the new cards. It locks no existing card, and returns what must still be done to those. */
export async function applyCardRanges(
  applying: Applying,
  program: ProgramSettings,
): Promise<KindChange[]> {
  const { database, merchantId } = applying;
  const matches = await checkCardRanges(applying, program);
  const kindChanges: KindChange[] = [];
  for (const [at, wanted] of program.cardRanges.entries()) {
    const stored = matches[at];
    if (stored?.kind === wanted.kind && stored.card_count === wanted.count) continue;
    if (stored && stored.kind !== wanted.kind) kindChanges.push({ stored, kind: wanted.kind, at });
    const alreadyIssued = stored?.card_count ?? 0;
    if (alreadyIssued < wanted.count) await issueCards(applying, wanted, alreadyIssued);

    const extent = {
      last_number: spanOf(wanted).last,
      card_count: wanted.count,
      kind: wanted.kind,
    };
    await database
      .insertInto('card_ranges')
      .values({ merchant_id: merchantId, first_number: wanted.first, ...extent })
      .onConflict((clash) => clash.columns(['merchant_id', 'first_number']).doUpdateSet(extent))
      .execute();
  }
  return kindChanges;
}
