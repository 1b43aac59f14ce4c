import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { connectPglite } from '../src/database/connection';
import { readCopy } from '../src/database/embeddedCopy';
import { holdsDatabase, openEmbeddedFolder } from '../src/database/embeddedFolder';
import { FolderInUseError } from '../src/database/embeddedLock';
import { keepEmbeddedTidy } from '../src/database/embeddedUpkeep';
import { openDatabase } from '../src/operator/openDatabase';
import { startStandIn } from './standIn';
import { ok, tabletOnShift } from './support/tablet';

const WRITER = fileURLToPath(new URL('fixtures/embeddedWriter.ts', import.meta.url));
const PATIENCE = { timeout: 90_000, interval: 5 };
const scratch = fs.mkdtempSync(join(tmpdir(), 'giftcards-embedded-'));
afterAll(() => fs.rmSync(scratch, { recursive: true, force: true }));

beforeAll(async () => (await openEmbeddedFolder(join(scratch, 'empty'))).close(), 180_000);

/** A copy is made in a fraction of the time that creating a database takes. */
function newFolder(name: string) {
  fs.cpSync(join(scratch, 'empty'), join(scratch, name), { recursive: true });
  return join(scratch, name);
}

function startWriter(...args: string[]) {
  const child = spawn(process.execPath, ['--import', 'tsx', WRITER, ...args]);
  const writer = { out: '', err: '', ended: once(child, 'close'), kill: () => child.kill(9) };
  child.stdout.on('data', (text) => (writer.out += text));
  child.stderr.on('data', (text) => (writer.err += text));
  onTestFinished(() => void writer.kill());
  return writer;
}

async function open(folder: string) {
  const opened = await openEmbeddedFolder(folder);
  onTestFinished(opened.close);
  return opened.pglite;
}

describe('the embedded database', { timeout: 180_000 }, () => {
  test('syncs its log to disk before it acknowledges each commit', async () => {
    const folder = newFolder('synced');
    const pglite = await open(folder);
    await pglite.exec('create table entries (n int)');
    const log = join(folder, 'database', 'pg_wal');
    const logFiles = fs.readdirSync(log).map((name) => fs.statSync(join(log, name)).ino);
    const fsync = vi.spyOn(fs, 'fsyncSync');
    onTestFinished(() => fsync.mockRestore());

    for (let n = 0; n < 20; n++) {
      fsync.mockClear();
      await pglite.query('insert into entries values ($1)', [n]);
      expect(fsync).toHaveBeenCalledOnce();
      expect(logFiles).toContain(fs.fstatSync(fsync.mock.calls[0]![0]).ino);
    }
  });

  test('refuses a second process, and after a crash opens with every acknowledged commit', async () => {
    const folder = newFolder('crashed');
    const writer = startWriter(folder);
    await vi.waitFor(() => expect(writer.out).toContain('\n50\n'), PATIENCE);
    await expect(openEmbeddedFolder(folder)).rejects.toThrow(FolderInUseError);

    writer.kill();
    await writer.ended;
    const acknowledged = writer.out.trim().split('\n').length;
    const pglite = await open(folder);
    const { rows } = await pglite.query('select n from entries where n <= $1', [acknowledged]);
    expect(rows).toHaveLength(acknowledged);
  });

  test('starts afresh after a crash in the middle of its creation', async () => {
    const folder = join(scratch, 'half-made');
    const writer = startWriter(folder);
    const firstFiles = join(folder, 'database.new', 'base');
    await vi.waitFor(() => expect(fs.existsSync(firstFiles)).toBe(true), PATIENCE);
    writer.kill();
    await writer.ended;
    expect(holdsDatabase(folder)).toBe(false);

    const pglite = await open(folder);
    expect((await pglite.query('select 1 as one')).rows).toEqual([{ one: 1 }]);
  });

  test('is refused, and left as it is, when a vital file is missing', async () => {
    const folder = newFolder('damaged');
    fs.rmSync(join(folder, 'database', 'PG_VERSION'));
    const files = () =>
      fs
        .readdirSync(folder, { recursive: true, encoding: 'utf8' })
        .map((name) => [name, fs.statSync(join(folder, name)).mtimeMs]);
    const before = files();
    await expect(openEmbeddedFolder(folder)).rejects.toThrow('PG_VERSION is missing');
    expect(files()).toEqual(before);

    fs.writeFileSync(join(folder, 'database', 'PG_VERSION'), '');
    fs.rmSync(join(folder, 'database', 'seal'));
    await expect(openEmbeddedFolder(folder)).rejects.toThrow(/does not start: .*not a valid data/);
  });

  test('opens from a copy only if it was closed throughout the copying', async () => {
    const [folder, copy] = [newFolder('copied'), join(scratch, 'copy')];
    const copyPart = (part = '') =>
      fs.cpSync(join(folder, part), join(copy, part), { recursive: true });
    const first = await openEmbeddedFolder(folder);
    await first.pglite.exec('create table entries as select 1 as n; checkpoint');
    copyPart();
    await first.pglite.exec('insert into entries values (2); checkpoint');
    for (const part of ['global', 'pg_wal', 'pg_xact']) copyPart(join('database', part));
    await expect(openEmbeddedFolder(copy)).rejects.toThrow('was copied while it was open');

    await first.close();
    for (const part of ['global', 'pg_wal', 'seal']) copyPart(join('database', part));
    await expect(openEmbeddedFolder(copy)).rejects.toThrow('is not a complete copy');

    fs.rmSync(copy, { recursive: true });
    copyPart();
    expect((await (await open(copy)).query('select from entries')).rows).toHaveLength(2);
  });

  test('is read from a copy of one moment while it is written and checkpointed', async () => {
    const folder = newFolder('read');
    const pglite = await open(folder);
    await pglite.exec(`create table sides as select 0 as n from generate_series(1, 20000);
      create table moves as select 0 as n`);
    const move = () => pglite.exec('update sides set n = n + 1; update moves set n = n + 1');
    // Work falls between the copying of each two of the files that it changes.
    const changing = await pglite.query<{ path: string }>(
      `select pg_relation_filepath(name) as path from unnest('{sides,moves}'::text[]) name`,
    );
    const { copyFile } = fs.promises;
    let checkpoints = 2;
    const copying = vi.spyOn(fs.promises, 'copyFile').mockImplementation(async (from, to) => {
      await copyFile(from, to);
      if (!changing.rows.some(({ path }) => String(from).endsWith(path))) return;
      await move();
      if (checkpoints-- > 0) await pglite.exec('checkpoint');
    });
    onTestFinished(() => copying.mockRestore());

    const counts = sql`select distinct n from sides union all select n from moves`;
    const { rows } = await readCopy(folder, (copy) => counts.execute(copy));
    expect(rows).toEqual([{ n: 4 }, { n: 4 }]);
  });

  test('fails /health and sales while its disk is full, and trades again when there is room', async () => {
    const { database, close } = await openDatabase({ folder: newFolder('full') }, () => {});
    onTestFinished(close);
    const server = await startStandIn({ database, program: null });
    const { login, card } = await server.addMerchant();
    const till = await tabletOnShift(server.url, login('clerk1'));
    const sale = { clientRef: crypto.randomUUID() };

    const full = vi.spyOn(fs, 'statfsSync').mockReturnValue({ bavail: 0, bsize: 4096 } as never);
    expect((await till.get('/health')).status).toBe(503);
    expect((await till.sell(card(0), 2500, sale)).status).toBe(503);
    full.mockRestore();
    await ok(till.get('/health'));
    expect((await ok(till.sell(card(0), 2500, sale))).balanceAfter).toBe(2500);
    await server.close();
  });

  test('is checkpointed and vacuumed within an hour of serving', async () => {
    const pglite = await open(newFolder('tidied'));
    await pglite.exec(
      'create table entries as select generate_series(1, 9999); delete from entries',
    );
    const standing = `select pg_relation_size('entries') as size, checkpoint_lsn from pg_control_checkpoint()`;
    const [before] = (await pglite.query(standing)).rows;

    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => void vi.useRealTimers());
    const onError = vi.fn();
    const stop = keepEmbeddedTidy(connectPglite(pglite), onError);
    vi.advanceTimersByTime(3_600_000);
    await stop();

    const [after] = (await pglite.query(standing)).rows;
    expect(onError).not.toHaveBeenCalled();
    expect(after.size).toBe(0);
    expect(after.checkpoint_lsn).not.toBe(before.checkpoint_lsn);
  });

  test('acknowledges nothing and stops when the disk cannot sync', async () => {
    const writer = startWriter(newFolder('failing'), 'failing-disk');
    expect(await writer.ended).toEqual([1, null]);
    expect(writer.out).toBe('');
    expect(writer.err).toContain('The embedded database stopped');
  });
});
