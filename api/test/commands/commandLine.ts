import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { afterAll, beforeAll, vi } from 'vitest';
import { buildCommand } from '../../../scripts/buildCommand';

const CACHE = resolve(import.meta.dirname, '../../../.cache');
const WITHOUT_SETTINGS = { DATABASE_URL: '', GIFTCARDS_DATA: undefined, PORT: undefined };

export const PATIENCE = { timeout: 55_000, interval: 20 };

/** The real bundled command, built afresh for the file, and run in a scratch folder. */
export function useCommandLine() {
  mkdirSync(CACHE, { recursive: true });
  // Inside the checkout, where the bundle finds the libraries that it leaves out.
  const build = mkdtempSync(join(CACHE, 'command-'));
  const cwd = mkdtempSync(join(tmpdir(), 'giftcards-command-'));
  const started: (() => Promise<unknown>)[] = [];

  beforeAll(() => buildCommand(join(build, 'cli.js')));
  afterAll(async () => {
    await Promise.all(started.map((kill) => kill()));
    for (const folder of [build, cwd]) rmSync(folder, { recursive: true, force: true });
  });

  function launch(args: string[], env: Record<string, string> = {}, input = '') {
    const child = spawn(process.execPath, [join(build, 'cli.js'), ...args], {
      cwd,
      env: { ...process.env, ...WITHOUT_SETTINGS, ...env },
    });
    child.stdin.end(input);
    const seen = { out: '', err: '' };
    child.stdout.setEncoding('utf8').on('data', (text) => (seen.out += text));
    child.stderr.setEncoding('utf8').on('data', (text) => (seen.err += text));
    // `using` is the line that names the database, and `err` is the rest.
    const ended = once(child, 'close').then(([status]) => {
      const [, using = '', err] = /^(Using .*\n)?([^]*)/.exec(seen.err)!;
      return { status, out: seen.out, err: err!, using };
    });
    const stop = (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), ended);
    started.push(() => stop('SIGKILL'));
    return { seen, ended, stop };
  }

  /** Starts `serve` or `demo` on a free port, and waits for its address. */
  async function startServer(args: string[], env?: Record<string, string>) {
    const server = launch([...args, '--port', '0'], env);
    const address = () => /(http:\S+)\/app/.exec(server.seen.out)?.[1];
    const url = await Promise.race([
      vi.waitUntil(address, PATIENCE),
      server.ended.then(({ err }) => Promise.reject(new Error(`The server ended: ${err}`))),
    ]);
    return { ...server, url: url! };
  }

  return {
    cwd,
    launch,
    startServer,
    run: (...args: Parameters<typeof launch>) => launch(...args).ended,
    /** Runs a line of bash, in which `giftcards` is the command. */
    shell(line: string) {
      const giftcards = `giftcards() { "${process.execPath}" "${join(build, 'cli.js')}" "$@"; }`;
      return spawnSync('bash', ['-o', 'pipefail', '-c', `${giftcards}; ${line}`], {
        cwd,
        env: { ...process.env, ...WITHOUT_SETTINGS },
        encoding: 'utf8',
      });
    },
    /** Saves a program file and returns its name. */
    save(program: object, name = 'program.json') {
      writeFileSync(join(cwd, name), JSON.stringify(program, null, 2));
      return name;
    },
  };
}
