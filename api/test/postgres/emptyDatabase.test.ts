import { expect, inject, test } from 'vitest';
import { useCommandLine } from '../commands/commandLine';
import { sampleProgram } from '../support/merchants';
import { createDatabaseOn } from '../temporaryPostgres';

const { run, save } = useCommandLine();

test('an empty database does not verify, and stays empty until a program is applied', async () => {
  const env = { DATABASE_URL: await createDatabaseOn(inject('clusterUrl')!) };
  const refused = { status: 1, out: '', err: expect.stringContaining('holds no gift card data') };
  expect(await run(['verify'], env)).toMatchObject(refused);
  expect(await run(['freeze', '6035710000000018'], env)).toMatchObject(refused);

  expect((await run(['apply', save(sampleProgram())], env)).status).toBe(0);
  expect((await run(['verify'], env)).out).toContain('Everything agrees');
});
