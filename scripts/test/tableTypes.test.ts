import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { TABLE_TYPES_FILE, tableTypes } from '../tableTypes';

test('the types of the tables are current (npm run db:types)', async () => {
  const file = new URL(`../../${TABLE_TYPES_FILE}`, import.meta.url);
  expect(readFileSync(file, 'utf8')).toBe(await tableTypes());
});
