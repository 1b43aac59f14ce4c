const DOUBLE_TAP_MS = 400;
/** How far a finger strays between the two taps of a double tap, in points. */
const STRAY = 32;

export interface Tap {
  x: number;
  y: number;
  /** When the finger came, by the event's own clock. A busy tablet handles it later than that. */
  at: number;
  /** Names a set of controls that are meant to be tapped in quick succession, such as one keypad. */
  run?: string;
}

let last: (Tap & { settledAt: number }) | null = null;

/** Whether a tap counts. The second of a double tap does not, whatever it lands on. */
export function admitTap(tap: Tap): boolean {
  const now = performance.now();
  const isSecond =
    last !== null &&
    Math.hypot(tap.x - last.x, tap.y - last.y) <= STRAY &&
    Math.min(tap.at - last.at, now - last.settledAt) < DOUBLE_TAP_MS &&
    (tap.run === undefined || tap.run !== last.run);
  if (!isSecond) last = { ...tap, settledAt: now };
  return !isSecond;
}

/** The last tap has only now had its effect, so an impatient second one may be on its way. */
export function noteLateEffect(): void {
  if (last) last.settledAt = performance.now();
}
