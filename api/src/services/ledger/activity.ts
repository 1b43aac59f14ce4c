// Entries as any of the merchant's stores may see them.
import type { Activity } from '@giftcards/rules';
import type { Caller } from '../auth/caller';
import { SHOWN_ENTRY, toTransaction, type ShownEntry } from './entries';

export interface PlacedEntry extends ShownEntry {
  store: Pick<Activity, 'storeName' | 'storeTimezone'> | null;
}

/** SQL for a `PlacedEntry`, from `entries e`. */
export const ACTIVITY = `${SHOWN_ENTRY}, (
  select json_build_object('storeName', name, 'storeTimezone', timezone) from stores
  where merchant_id = e.merchant_id and id = e.store_id) as store`;

/** Another store's row lacks the two fields that would reach that store's tablet or request. */
export function toActivity({ shift, deviceId }: Caller, row: PlacedEntry): Activity {
  const own =
    row.device_id === deviceId || (shift?.userIsOfStore && row.store_id === shift.storeId);
  const hidden = own ? {} : { deviceId: '', clientRef: '' };
  return { ...toTransaction(row), ...hidden, storeName: '', ...row.store };
}
