import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { PGlite } from '@electric-sql/pglite';
import manifest from '../../../package.json' with { type: 'json' };
import { connectPglite } from '../../src/database/connection';

const CACHE = fileURLToPath(new URL('../../../.cache', import.meta.url));
const EMPTY = `${CACHE}/pglite-${manifest.dependencies['@electric-sql/pglite']}.tar`;

async function saveEmpty() {
  const pglite = await PGlite.create();
  const dump = await pglite.dumpDataDir('none');
  await pglite.close();
  await mkdir(CACHE, { recursive: true });
  await writeFile(`${EMPTY}.${process.pid}`, dump.stream());
  await rename(`${EMPTY}.${process.pid}`, EMPTY);
}

/** An empty database that lives as long as the handle. Copying one is five times quicker than making it. */
export async function connectInMemory() {
  if (!existsSync(EMPTY)) await saveEmpty();
  return connectPglite(await PGlite.create({ loadDataDir: new Blob([await readFile(EMPTY)]) }));
}
