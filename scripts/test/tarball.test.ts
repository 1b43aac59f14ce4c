import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { afterAll, beforeAll, expect, onTestFailed, onTestFinished, test, vi } from 'vitest';
import { ok, tabletOnShift } from '../../api/test/support/tablet';

const ROOT = resolve(import.meta.dirname, '../..');
const CARD = '6035710000000018';
const folder = mkdtempSync(join(tmpdir(), 'giftcards-install-'));
const installed = join(folder, 'node_modules/gift-card-processing');
const env = { ...process.env, DATABASE_URL: '', GIFTCARDS_DATA: undefined };
const shell = (line: string, cwd = folder) => execSync(line, { cwd, env, encoding: 'utf8' });

beforeAll(() => {
  const tarball = shell(`npm pack --silent --pack-destination "${folder}"`, ROOT).trim();
  writeFileSync(join(folder, 'package.json'), '{}');
  shell(`npm install --prefer-offline --no-audit --no-fund ./${tarball}`);
});
afterAll(() => rmSync(folder, { recursive: true, force: true }));

async function start(command: string) {
  const server = spawn(process.execPath, [join(installed, 'dist/cli.js'), command, '--port', '0'], {
    cwd: folder,
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(server, 'close');
  onTestFinished(async () => void (server.kill(), await ended));
  let out = '';
  server.stdout.on('data', (text) => (out += text));
  return (await vi.waitUntil(() => /(http:\S+)\/app/.exec(out), { timeout: 120_000 }))[1]!;
}

async function expectToSellAndServeTheApp(url: string, password: string) {
  const tablet = await tabletOnShift(url, {
    merchantCode: 'JUNIPER',
    userCode: 'clerk1',
    password,
  });
  await ok(tablet.sell(CARD, 2500));
  expect(await tablet.card(CARD)).toMatchObject({ state: 'active', balance: 2500 });

  const page = await (await fetch(url)).text();
  const code = await (await fetch(url + /<script src="(.+?entry.+?)"/.exec(page)![1])).text();
  const assets = code.match(/\/app\/assets\/[^"]+\.(ttf|wasm)/g)!;
  expect(assets.join()).toContain('.wasm');
  for (const asset of assets)
    expect((await fetch(url + asset, { method: 'HEAD' })).status).toBe(200);
}

test('the package brings no Expo toolchain and no sources', () => {
  const packages = readdirSync(join(folder, 'node_modules'));
  expect(packages.filter((name) => /\bexpo\b|react|metro|babel|typescript/.test(name))).toEqual([]);
  expect(
    readdirSync(installed).filter((name) => /^(api|decoder|mobile|rules|scripts)$/.test(name)),
  ).toEqual([]);
});

test('giftcards demo sells a card', async () => {
  await expectToSellAndServeTheApp(await start('demo'), 'demo-clerk');
});

test('giftcards serve sells a card of the example program', async () => {
  const applied = shell(
    'npx --no giftcards apply node_modules/gift-card-processing/examples/juniper.json',
  );
  await expectToSellAndServeTheApp(await start('serve'), /clerk1 +(\S+)$/m.exec(applied)![1]!);
});

test('SIGTERM to npx stops the server that it started', async () => {
  const npx = spawn('npx', ['--no', 'giftcards', 'serve', '--port', '0'], {
    cwd: folder,
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
    // A group of its own, so that a failure leaves no server behind.
    detached: true,
  });
  onTestFailed(() => void process.kill(-npx.pid!));
  const relayFile = join(folder, 'giftcards-data/server.json');
  npx.stdout.resume();
  await vi.waitUntil(() => existsSync(relayFile), { timeout: 120_000 });

  npx.kill();
  // The server holds the other end of this pipe for as long as it lives.
  await vi.waitUntil(() => npx.stdout.closed, { timeout: 30_000 });
  expect(existsSync(relayFile)).toBe(false);
});
