import type { Database } from '../database/connection';

/** The one source of time: it decides void windows, expiry and waits. */
export type Clock = () => Date;

export interface Context {
  database: Database;
  clock: Clock;
}
