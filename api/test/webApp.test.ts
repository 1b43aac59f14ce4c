import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { connectInMemory } from './support/inMemory';
import { migrate } from '../src/database/migrate';
import { serveWebApp } from '../src/http/webApp';
import { buildServer } from '../src/server';

const HASH = '96705a57a7f9dd7f8a9850413713ee08';
const scratch = mkdtempSync(join(tmpdir(), 'giftcards-web-'));
mkdirSync(join(scratch, 'web'));
for (const [name, content] of Object.entries({
  'beside.txt': 'private',
  'web/index.html': 'the page',
  [`web/entry-${HASH}.js`]: 'the code',
  [`web/entry-${HASH}.js.br`]: brotliCompressSync('the code'),
  [`web/reader.${HASH}.wasm`]: 'the decoder',
})) {
  writeFileSync(join(scratch, name), content);
}

const database = await connectInMemory();
await migrate(database);
const app = buildServer({ database });
await serveWebApp(app, join(scratch, 'web'));
afterAll(async () => {
  await app.close();
  await database.destroy();
  rmSync(scratch, { recursive: true });
});

test('/ leads to /app', async () => {
  expect(await app.inject('/')).toMatchObject({ statusCode: 302, headers: { location: '/app' } });
});

test.each(['/app', '/app/', '/app/sell', '/app/history?type=void.x'])(
  '%s is the page, never cached',
  async (url) => {
    const { body, headers } = await app.inject(url);
    expect(body).toBe('the page');
    expect(headers['cache-control']).toBe('no-cache');
    expect(headers).not.toHaveProperty('etag');
    expect(headers).toMatchObject({
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
      'permissions-policy': expect.stringContaining('camera=(self)'),
    });
    const policy = String(headers['content-security-policy']).split('; ');
    expect(policy).toContain("default-src 'self'");
    expect(policy).toContain("script-src 'self' 'wasm-unsafe-eval'");
    expect(policy).toContain("frame-ancestors 'none'");
    expect(policy).not.toContain('upgrade-insecure-requests');
  },
);

test('a hashed file is compressed for those who ask, and cached for good', async () => {
  const url = `/app/entry-${HASH}.js`;
  const { headers, rawPayload } = await app.inject({
    url,
    headers: { 'accept-encoding': 'gzip, br' },
  });
  expect(headers).toMatchObject({
    'content-encoding': 'br',
    vary: 'accept-encoding',
    'cache-control': 'public, max-age=31536000, immutable',
  });
  expect(brotliDecompressSync(rawPayload).toString()).toBe('the code');
  expect((await app.inject(url)).body).toBe('the code');
});

test('WebAssembly has its type', async () => {
  expect((await app.inject(`/app/reader.${HASH}.wasm`)).headers['content-type']).toBe(
    'application/wasm',
  );
});

test.each([`/app/gone-${HASH}.js`, '/app/..%2Fbeside.txt', '/app/a%00.js'])(
  '%s is refused, and the refusal is not cached',
  async (url) => {
    const { statusCode, headers } = await app.inject(url);
    expect([400, 404]).toContain(statusCode);
    expect(headers['cache-control']).toBe('no-store');
  },
);
