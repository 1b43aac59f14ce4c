import { isOnline } from '../api/connection';
import { readCardAhead } from '../reads/queries';
import { UNNOTICED_MS } from '../theme/motion';
import { setEntry, setEntryWhen, type Desk } from './entry';

/** Opens a card once it is read, or with a spinner if that takes long enough to notice. */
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
