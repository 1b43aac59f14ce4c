import type { Product } from '@giftcards/rules';

/** Letters that Unicode does not take apart into a plain one and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};

function wordsOf(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøłđðþı]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .filter((word) => word !== '');
}

/** A term may lie inside one word, or run on from the start of one: "12oz" finds "12 oz". */
function holdsTerm(words: string[], term: string): boolean {
  return words.some(
    (word, at) =>
      word.includes(term) || (term.startsWith(word) && words.slice(at).join('').startsWith(term)),
  );
}

/** Finds products by name or SKU, whatever the accents, punctuation and order of the words. */
export function productSearch<Item extends Pick<Product, 'name' | 'sku'>>(
  products: Item[],
): (sought: string) => Item[] {
  const entries = products.map((product) => ({
    product,
    words: wordsOf(`${product.name} ${product.sku}`),
  }));
  return (sought) => {
    const terms = wordsOf(sought);
    return entries
      .filter(({ words }) => terms.every((term) => holdsTerm(words, term)))
      .map(({ product }) => product);
  };
}
