import { showMoney, type Store } from '@giftcards/rules';
import { useServerNow } from './api/serverClock';
import { useChosenStore, useWorkplace, type Workplace } from './session/workplace';

const STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  moment: { month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' },
  full: { year: 'numeric', month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' },
  day: { weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' },
  date: { year: 'numeric', month: '2-digit', day: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const formats = new Map<string, Intl.DateTimeFormat>();

export type TimeStyle = keyof typeof STYLES;

/** An older tablet may not know the store's zone. It then shows its own, and names it. */
function formatFor(style: TimeStyle, timeZone?: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-US', { ...STYLES[style], timeZone });
  } catch {
    return new Intl.DateTimeFormat('en-US', { ...STYLES[style], timeZoneName: 'short' });
  }
}

/** A time as the store's clock shows it, whatever the tablet's zone. */
export function showTime(time: string | number, style: TimeStyle, timeZone?: string): string {
  const key = `${style} ${timeZone}`;
  const format = formats.get(key) ?? formatFor(style, timeZone);
  formats.set(key, format);
  return format.format(new Date(time));
}

/** As YYYY-MM-DD. */
export function dateAt(time: string | number, timeZone?: string): string {
  return showTime(time, 'date', timeZone).replace(/^(\d+)\/(\d+)\/(\d+).*/, '$3-$1-$2');
}

export function storeOf(workplace: Workplace, storeId: string): Store | undefined {
  return workplace.identity.stores.find((store) => store.id === storeId);
}

/** Times at `storeId`, or else at the tablet's store. */
export function useStoreTime(
  storeId?: string,
): (time: string | number, style?: TimeStyle) => string {
  const workplace = useWorkplace();
  const chosen = useChosenStore();
  const store = (storeId ? storeOf(workplace, storeId) : null) ?? chosen;
  return (time, style = 'moment') => showTime(time, style, store?.timezone);
}

export function useStoreToday(storeId: string): string {
  return dateAt(useServerNow(15_000), storeOf(useWorkplace(), storeId)?.timezone);
}

export function useMoney(): (cents: number, options?: { plus: boolean }) => string {
  const { currency } = useWorkplace().program;
  return (cents, options) => showMoney(cents, currency, options);
}
