import { isOnline } from '../api/connection';
import { readCardAhead } from '../reads/queries';
import { setEntry, setEntryWhen, type Desk } from './entry';

/** A wait this short goes unnoticed, and spares drawing a spinner that would only slow the card. */
const UNNOTICED_MS = 150;

export async function presentCard(
  desk: Desk,
  cardNumber: string | null,
  stillDue: number | null = null,
): Promise<void> {
  const entry = { desk, cardNumber, stillDue };
  if (cardNumber === null || !isOnline()) return setEntry(entry);
  const noticed = new Promise((resolve) => setTimeout(resolve, UNNOTICED_MS));
  return setEntryWhen(Promise.race([readCardAhead(cardNumber), noticed]), entry);
}
