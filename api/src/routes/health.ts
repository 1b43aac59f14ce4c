import { sql } from 'kysely';
import { z } from 'zod';
import { DatabaseUnavailable } from '../database/errors';
import { openEndpoint } from '../http/endpoint';

// Its rows overflow into a temporary file, which needs room on the disk as a sale does.
const COULD_WRITE = sql`do $$ begin
  set local work_mem = '64kB';
  perform count(*) from generate_series(1, 5000);
  if current_setting('transaction_read_only')::boolean then raise 'it is read-only'; end if;
end $$`;

export const healthRoute = openEndpoint(
  {
    method: 'GET',
    path: '/health',
    summary: '200 while the database answers and can be written',
    reply: z.object({ ok: z.boolean() }),
  },
  async ({ database }) => {
    await COULD_WRITE.execute(database).catch((error: unknown) => {
      throw error instanceof DatabaseUnavailable ? error : new DatabaseUnavailable(error);
    });
    return { ok: true };
  },
);
