import { fileURLToPath } from 'node:url';
import { dependencies } from '../package.json';

/** Bundles the API and its libraries, but for the root's own, which hold native code or WebAssembly. */
export async function buildCommand(outfile: string): Promise<void> {
  const esbuild = await import('esbuild');
  await esbuild.build({
    absWorkingDir: fileURLToPath(new URL('..', import.meta.url)),
    entryPoints: ['api/src/cli.ts'],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: Object.keys(dependencies),
    // Its default build loads its parts in a way that a bundler cannot follow.
    alias: { 'jsonc-parser': 'jsonc-parser/lib/esm/main.js' },
    // The CommonJS libraries in the bundle load Node's own modules with `require`.
    banner: {
      js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);",
    },
    logLevel: 'warning',
  });
}
