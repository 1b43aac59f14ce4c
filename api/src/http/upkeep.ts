import type { FastifyInstance } from 'fastify';
import type { Context } from '../services/context';
import { pruneSignInData } from '../services/auth/pruning';

const HOUR_MS = 3_600_000;

/** Prunes at start and hourly. Any number of servers may do so at once. */
export function scheduleUpkeep(app: FastifyInstance, context: Context): void {
  let running = Promise.resolve();
  let timer: NodeJS.Timeout | undefined;
  const run = (): void => {
    running = pruneSignInData(context).catch((err: unknown) => app.log.warn({ err }, 'not pruned'));
  };
  app.addHook('onReady', async () => {
    run();
    timer = setInterval(run, HOUR_MS).unref();
  });
  app.addHook('preClose', async () => {
    clearInterval(timer);
    await running;
  });
}
