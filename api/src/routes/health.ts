import { sql } from 'kysely';
import { z } from 'zod';
import { openEndpoint } from '../http/endpoint';

export const healthRoute = openEndpoint(
  {
    method: 'GET',
    path: '/health',
    summary: '200 while the database answers',
    reply: z.object({ ok: z.boolean() }),
  },
  async ({ database }) => {
    await sql`select 1`.execute(database);
    return { ok: true };
  },
);
