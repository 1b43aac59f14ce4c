import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildCommand } from './buildCommand';
import { buildWeb } from './buildWeb';
import { announce } from './steps';

const NOT_SOURCE = /^(\..*|node_modules|test|dist|android|ios|expo-env\.d\.ts)$/;
const SHARED_INPUTS = ['rules', 'scripts', 'package.json', 'package-lock.json'];

const PARTS = [
  { name: 'command', output: 'dist/cli.js', sources: ['api'], make: buildCommand },
  {
    name: 'web app, which takes about a minute the first time',
    output: 'dist/web',
    sources: ['mobile', 'decoder'],
    make: buildWeb,
  },
];

function filesIn(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !NOT_SOURCE.test(name))
    .sort()
    .flatMap((name) => filesIn(join(path, name)));
}

function fingerprint(paths: string[]): string {
  const hash = createHash('sha256');
  for (const file of paths.flatMap(filesIn)) hash.update(`${file}\0`).update(readFileSync(file));
  return hash.digest('hex');
}

/** Builds each part whose inputs have changed since it was last built. */
export async function build(): Promise<void> {
  for (const { name, output, sources, make } of PARTS) {
    const stamp = `${output}.inputs`;
    const inputs = fingerprint([...sources, ...SHARED_INPUTS]);
    if ([output, stamp].every(existsSync) && readFileSync(stamp, 'utf8') === inputs) continue;
    announce(`Building the ${name}`);
    rmSync(stamp, { force: true });
    await make(output);
    writeFileSync(stamp, inputs);
  }
}
