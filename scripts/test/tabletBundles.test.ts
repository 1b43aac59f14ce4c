import { execFile } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { EXPO_ENV } from '../steps';

const ROOT = resolve(import.meta.dirname, '../..');
const SERVER = 'https://gift.example.com';

test.each(['ios', 'android'])(
  "the %s bundle builds, with the server's address in it",
  async (platform) => {
    const output = join(ROOT, 'mobile/dist', platform);
    onTestFinished(() => rmSync(output, { recursive: true, force: true }));
    // Metro's cache would hand this address to a developer's next build.
    const cache = join(ROOT, '.cache/tablet-bundles');
    mkdirSync(cache, { recursive: true });
    const env = {
      ...process.env,
      ...EXPO_ENV,
      NODE_ENV: 'production' as const,
      EXPO_PUBLIC_API_URL: SERVER,
      TMPDIR: cache,
      TEMP: cache,
    };
    // Hermes' compiler has no build for Linux on Arm.
    const bytecode =
      process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
    const args = ['export', '--platform', platform, '--output-dir', output, ...bytecode];
    await promisify(execFile)(
      process.execPath,
      [join(ROOT, 'node_modules/expo/bin/cli'), ...args],
      { cwd: join(ROOT, 'mobile'), env },
    );

    const { fileMetadata } = JSON.parse(readFileSync(join(output, 'metadata.json'), 'utf8'));
    expect(readFileSync(join(output, fileMetadata[platform].bundle)).includes(SERVER)).toBe(true);
  },
  900_000,
);
