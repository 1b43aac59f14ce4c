import type { Selectable } from 'kysely';
import type { DB as Tables } from './columns';

export type { Tables };
export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
