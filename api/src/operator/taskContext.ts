import { foldCode } from '@giftcards/rules';
import type { Database } from '../database/connection';
import type { Row } from '../database/tables';
import type { Clock } from '../services/context';
import { OperatorError } from './operatorError';

export type OnProgress = (note: string) => void;

export interface TaskContext {
  database: Database;
  onProgress: OnProgress;
  /** Dates ledger entries. The system's, unless given. */
  clock?: Clock;
}

export async function merchantByCode(database: Database, code: string): Promise<Row<'merchants'>> {
  const merchant = await database
    .selectFrom('merchants')
    .selectAll()
    .where('code_key', '=', foldCode(code))
    .executeTakeFirst();
  if (!merchant) throw new OperatorError(`There is no merchant "${code}".`);
  return merchant;
}
