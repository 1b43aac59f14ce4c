import { v7 } from 'uuid';

const UUID = /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/;

/** Ids are opaque on the wire, so anything may arrive. Null matches no row and raises no error. */
export function asId(text: string): string | null {
  return UUID.test(text) ? text : null;
}

/** A version 7 UUID. Its leading time keeps new ledger rows together in the index. */
export function timeOrderedId(now: Date): string {
  return v7({ msecs: now.getTime() });
}

/** The random end of an id, short enough to read out from a receipt. */
export function referenceOf(id: string): string {
  return id.slice(-8).toUpperCase();
}
