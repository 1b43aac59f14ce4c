import type { Context } from '../context';
import { LOOKUP_WINDOW_MS } from './lookupLimit';

const DAY_MS = 86_400_000;

/** Forgets old sign-in data. The ledger and stored results are kept for good. */
export async function pruneSignInData({ database, clock }: Context): Promise<void> {
  const daysAgo = (days: number): Date => new Date(clock().getTime() - days * DAY_MS);
  // An expired session stays a week, so that a tablet left on over a weekend is told why.
  await database.deleteFrom('sessions').where('expires_at', '<', daysAgo(7)).execute();
  await database.deleteFrom('sign_in_throttles').where('updated_at', '<', daysAgo(1)).execute();
  await database.deleteFrom('known_tablets').where('signed_in_at', '<', daysAgo(180)).execute();
  await database.deleteFrom('events').where('occurred_at', '<', daysAgo(400)).execute();
  const lapsed = new Date(clock().getTime() - LOOKUP_WINDOW_MS);
  await database.deleteFrom('lookups').where('looked_at', '<', lapsed).execute();
}
