import { spawn } from 'node:child_process';
import { once } from 'node:events';

const SWEEPER = `
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => {});
  process.stdin.resume().on('close', () => {
    require('node:fs').rmSync(process.argv[1], { recursive: true, force: true, maxRetries: 5 });
  });`;

/**
 * Deletes the absolute `path` when `use` ends, or when this process does. Another process sees to
 * it: a handler here would miss a kill, and could not run in the middle of an embedded query.
 */
export async function withScratchPath<Result>(
  path: string,
  use: (path: string) => Promise<Result>,
): Promise<Result> {
  const sweeper = spawn(process.execPath, ['-e', SWEEPER, path], {
    detached: true,
    windowsHide: true,
    stdio: ['pipe', 'ignore', 'inherit'],
  });
  const swept = once(sweeper, 'close');
  try {
    return await use(path);
  } finally {
    sweeper.stdin.end();
    await swept;
  }
}
