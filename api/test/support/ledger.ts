import { createCallerLookup } from '../../src/services/auth/caller';
import { createPost } from '../../src/services/ledger/post';
import type { StandIn } from '../standIn';

/** The services' own way in, beside the server's and on the same database. */
export function ledgerOn({ database, now: clock }: Pick<StandIn, 'database' | 'now'>) {
  const context = { database, clock };
  return { ...context, post: createPost(context), identifyCaller: createCallerLookup(context) };
}
