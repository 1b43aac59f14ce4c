import { spawn } from 'node:child_process';
import { once } from 'node:events';

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** On standard error, because `npm pack` prints the tarball's name on standard output. */
export function announce(step: string): void {
  console.error(`▸ ${step}`);
}

interface StepOptions {
  cwd?: string;
  env?: Record<string, string>;
  /** Shows its output as it comes, in place of returning it. */
  live?: true;
}

export async function runStep(
  line: string,
  { cwd, env, live }: StepOptions = {},
): Promise<{ passed: boolean; output: string }> {
  const stdio = live ? 'inherit' : 'pipe';
  const child = spawn(line, { shell: true, stdio, cwd, env: { ...process.env, ...env } });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream?.setEncoding('utf8').on('data', (text: string) => (output += text));
  }
  const [status] = await once(child, 'close');
  return { passed: status === 0, output };
}

/** Its output is shown only if it fails, which ends this process. */
export async function mustSucceed(line: string, options?: StepOptions): Promise<void> {
  const { passed, output } = await runStep(line, options);
  if (passed) return;
  console.error(`${output}\nFailed: ${line}`);
  process.exit(1);
}
