import { execFile, execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, realpathSync } from 'node:fs';
import { rmSync, writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';

const MISSING =
  "PostgreSQL's programs (initdb, postgres) are not on PATH, nor in Debian's or Homebrew's folders.";

function versionedFolders(parent: string, name: RegExp): string[] {
  const names = existsSync(parent) ? readdirSync(parent).filter((entry) => name.test(entry)) : [];
  names.sort((one, other) => other.localeCompare(one, 'en', { numeric: true }));
  return names.map((entry) => join(parent, entry, 'bin'));
}

/** The folder of PostgreSQL's programs, or null. With CI=true, their absence is an error. */
export function findPostgres(): string | null {
  const folder = [
    ...(process.env.PATH ?? '').split(delimiter),
    ...versionedFolders('/usr/lib/postgresql', /^\d/),
    ...versionedFolders('/opt/homebrew/opt', /^postgresql/),
    ...versionedFolders('/usr/local/opt', /^postgresql/),
  ].find((place) => ['initdb', 'postgres'].every((name) => existsSync(join(place, name))));
  if (!folder && process.env.CI === 'true') throw new Error(`${MISSING} CI must have them.`);
  // PATH may hold links to only some of the programs.
  return folder ? dirname(realpathSync(join(folder, 'initdb'))) : null;
}

export function sayPostgresIsMissing(): void {
  console.warn(`${MISSING}\nThe tests that need a real PostgreSQL will NOT run.`);
}

/** PostgreSQL refuses to run as root. */
function unprivileged(): { uid?: number; gid?: number } {
  if (process.getuid?.() !== 0) return {};
  const id = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await new Promise((resolve) => probe.close(resolve));
  return port;
}

/** Makes an empty database on the cluster of `clusterUrl`, and returns its URL. */
export async function createDatabaseOn(clusterUrl: string): Promise<string> {
  const name = `test_${randomBytes(6).toString('hex')}`;
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  return new URL(name, clusterUrl).href;
}

export interface TemporaryPostgres {
  /** The cluster's `postgres` database. */
  url: string;
  /** The path of one of its programs, such as psql or pgbench. */
  program: (name: string) => string;
  createDatabase: () => Promise<string>;
  /** Stops it as a crash would, keeping its data. */
  crash: () => Promise<void>;
  restart: () => Promise<void>;
  /** Stops it and deletes its data. */
  close: () => Promise<void>;
}

/** A new cluster on a free loopback port, with PostgreSQL's default settings unless given. */
export async function startTemporaryPostgres(
  settings: Record<string, string> = {},
): Promise<TemporaryPostgres> {
  const programs = findPostgres();
  if (!programs) throw new Error(MISSING);
  const program = (name: string): string => join(programs, name);
  const owner = unprivileged();
  const folder = mkdtempSync(join(tmpdir(), 'giftcards-postgres-'));
  if (owner.uid && owner.gid) chownSync(folder, owner.uid, owner.gid);
  const asOwner = { ...owner, cwd: folder, env: { ...process.env, LC_ALL: 'C' } };
  const password = randomBytes(16).toString('hex');
  writeFileSync(join(folder, 'password'), password);
  const initdb = '-D data -U postgres -E UTF8 -A scram-sha-256 --pwfile password --no-sync';
  await promisify(execFile)(program('initdb'), initdb.split(' '), asOwner);

  const port = await freePort();
  const all = { port, listen_addresses: '127.0.0.1', unix_socket_directories: '', ...settings };
  const flags = Object.entries(all).flatMap(([name, value]) => ['-c', `${name}=${value}`]);
  let server: ChildProcess;

  function start(): Promise<void> {
    server = spawn(program('postgres'), ['-D', 'data', ...flags], asOwner);
    let log = '';
    return new Promise((resolve, reject) => {
      server.once('exit', () => reject(new Error(`PostgreSQL did not start:\n${log}`)));
      server.stderr?.on('data', (chunk: Buffer) => {
        log = log.slice(-2000) + chunk.toString();
        if (log.includes('ready to accept connections')) resolve();
      });
    });
  }

  async function crash(): Promise<void> {
    if (server.kill('SIGQUIT')) await once(server, 'exit');
  }

  function stopWithUs(): void {
    server.kill('SIGQUIT');
    rmSync(folder, { recursive: true, force: true, maxRetries: 10 });
  }

  process.once('exit', stopWithUs);
  await start();
  const url = `postgres://postgres:${password}@127.0.0.1:${port}/postgres`;

  async function close(): Promise<void> {
    process.off('exit', stopWithUs);
    await crash();
    stopWithUs();
  }
  return {
    url,
    program,
    createDatabase: () => createDatabaseOn(url),
    crash,
    restart: start,
    close,
  };
}
