import { mkdirSync } from 'node:fs';
import { readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { buildServiceWorker } from './buildServiceWorker';
import { EXPO_ENV, mustSucceed } from './steps';

const COMPRESSIBLE = /\.(html|js|css|json|wasm|ttf|svg|ico|wav)$/;

async function precompress(file: string): Promise<void> {
  const content = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
}

/**
 * Metro keeps `EXPO_PUBLIC_*` values in a cache in the temporary folder. With a folder of its own
 * and no `.env`, this build cannot inherit a tablet build's address, and talks to its own origin.
 */
function ownOriginEnv(): Record<string, string> {
  const cache = resolve('.cache/web-build');
  mkdirSync(cache, { recursive: true });
  return { ...EXPO_ENV, EXPO_PUBLIC_API_URL: '', EXPO_NO_DOTENV: '1', TMPDIR: cache, TEMP: cache };
}

export async function buildWeb(output: string): Promise<void> {
  const draftInApp = `dist/web-${process.pid}`;
  const flags = `--output-dir ${draftInApp} --max-workers ${availableParallelism()}`;
  await mustSucceed(`npx expo export --platform web ${flags}`, {
    cwd: 'mobile',
    env: ownOriginEnv(),
  });
  const draft = join('mobile', draftInApp);
  await buildServiceWorker(draft);
  const files = (await readdir(draft, { recursive: true })).filter((file) =>
    COMPRESSIBLE.test(file),
  );
  await Promise.all(files.map((file) => precompress(join(draft, file))));
  await rm(output, { recursive: true, force: true });
  await rename(draft, output);
}
