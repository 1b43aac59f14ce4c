import pg from 'pg';

const { INT8, NUMERIC } = pg.types.builtins;

/** By type id. Cents and points stay far below 2^53, so a JavaScript number holds them exactly. */
export const NUMBER_PARSERS: Record<number, (text: string) => number> = {
  [INT8]: Number,
  [NUMERIC]: Number,
};
