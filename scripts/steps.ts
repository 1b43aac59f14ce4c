import { spawnSync, type SpawnSyncOptions } from 'node:child_process';

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** On standard error, because `npm pack` prints the tarball's name on standard output. */
export function announce(step: string): void {
  console.error(`▸ ${step}`);
}

type StepOptions = Pick<SpawnSyncOptions, 'cwd' | 'stdio'> & { env?: Record<string, string> };

/** Runs a command line with its output showing, and says whether it succeeded. */
export function succeeds(line: string, { env, ...options }: StepOptions = {}): boolean {
  const settings = { shell: true, stdio: 'inherit', ...options } as const;
  const { status, signal } = spawnSync(line, { ...settings, env: { ...process.env, ...env } });
  if (signal === 'SIGINT') process.exit(130);
  return status === 0;
}

export function mustSucceed(line: string, options?: StepOptions): void {
  if (succeeds(line, options)) return;
  console.error(`Failed: ${line}`);
  process.exit(1);
}
