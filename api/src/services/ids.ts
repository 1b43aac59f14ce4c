import { parse, v7 } from 'uuid';

const UUID = /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/;

/** Ids are opaque on the wire, so anything may arrive. Null matches no row and raises no error. */
export function asId(text: string): string | null {
  return UUID.test(text) ? text : null;
}

/**
 * A version 7 UUID. Its leading time keeps new ledger rows together in the index. Its reference
 * begins with one byte of that time, so the same index finds it among a 256th of the ids.
 */
export function timeOrderedId(now: Date): string {
  // `randomUUID` draws its randomness in bulk, which the library's own source does not.
  const id = v7({ msecs: now.getTime(), random: parse(crypto.randomUUID()) });
  return id.slice(0, -8) + id.slice(4, 6) + id.slice(-6);
}

/** The end of an id, short enough to read out from a receipt. */
export function referenceOf(id: string): string {
  return id.slice(-8).toUpperCase();
}
