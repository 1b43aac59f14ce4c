/** Ten North American digits, however punctuated, as E.164; null for anything else. */
export function readPhone(text: string): string | null {
  const bare = text.normalize('NFKC').replace(/[\s().\-/\u200b-\u2015\u202a-\u202e\u2212]/g, '');
  // "+" with no "1" after it starts another country's code.
  const match = /^(?:\+?1)?(\d{10})$/.exec(bare);
  return match ? `+1${match[1]}` : null;
}
