import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, sep } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { HASHED_NAME } from '../api/src/http/webApp';

const NOT_FOR_THE_PAGE = /\.(br|gz|map)$|^(metadata\.json|sw\.js)$/;

/** Adds `sw.js` to a web export. It lists the export's files, so each release's differs. */
export async function buildServiceWorker(folder: string): Promise<void> {
  const hashOf = (file: string): string =>
    createHash('sha256')
      .update(readFileSync(join(folder, file)))
      .digest('hex')
      .slice(0, 16);
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => !NOT_FOR_THE_PAGE.test(file) && statSync(join(folder, file)).isFile())
    .sort()
    .map((file) => ({
      url: file.replaceAll(sep, '/'),
      revision: HASHED_NAME.test(file) ? null : hashOf(file),
    }));
  await build({
    entryPoints: [fileURLToPath(new URL('../mobile/offline/serviceWorker.js', import.meta.url))],
    outfile: join(folder, 'sw.js'),
    bundle: true,
    minify: true,
    target: 'es2020',
    define: { RELEASE_FILES: JSON.stringify(files), 'process.env.NODE_ENV': '"production"' },
    logLevel: 'warning',
  });
}
