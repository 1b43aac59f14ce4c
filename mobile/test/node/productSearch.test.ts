import { expect, test } from 'vitest';
import { productSearch } from '../../lib/counter/productSearch';

const find = productSearch([
  { sku: 'CB', name: 'Crème brûlée' },
  { sku: 'LATTE-12', name: 'Latte, 12 oz' },
  { sku: 'BJ', name: 'Ben & Jerry’s' },
  { sku: 'WA', name: 'White almond smørrebrød' },
  { sku: 'GT', name: '抹茶 tea' },
]);

test.each([
  ['creme', ['CB']],
  ['BRÛLÉE  crème', ['CB']],
  ['cremebrulee', ['CB']],
  ['12oz latte', ['LATTE-12']],
  ['latte-12', ['LATTE-12']],
  ["jerry's ben", ['BJ']],
  ['jerrys', ['BJ']],
  ['smorrebrod', ['WA']],
  ['tea', ['GT']],
  ['茶', ['GT']],
  ['latte 16', []],
  [' ', ['CB', 'LATTE-12', 'BJ', 'WA', 'GT']],
])('"%s" finds %j', (sought, skus) => {
  expect(find(sought).map(({ sku }) => sku)).toEqual(skus);
});
