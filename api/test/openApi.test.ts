import { readFileSync } from 'node:fs';
import { REFUSAL_STATUS } from '@giftcards/rules';
import { expect, test } from 'vitest';
import { version } from '../../package.json';
import { describeApi } from '../src/http/openApi';
import { ENDPOINTS } from '../src/routes';

const doc = (name: string) => readFileSync(new URL(`../../docs/${name}`, import.meta.url), 'utf8');

test('docs/openapi.json is current (npm run docs:openapi)', () => {
  const fresh = JSON.stringify(describeApi(ENDPOINTS, version));
  expect(JSON.parse(doc('openapi.json'))).toEqual(JSON.parse(fresh));
});

test('docs/api.md names every route and every refusal', () => {
  const routes = ENDPOINTS.map(
    ({ method, path }) => `${method} ${path.replace(/:(\w+)/g, '{$1}')}`,
  );
  const page = doc('api.md');
  const names = [...routes, ...Object.keys(REFUSAL_STATUS)];
  expect(names.filter((name) => !page.includes(`\`${name}\``))).toEqual([]);
});
