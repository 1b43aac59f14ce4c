let pressedAt: number | null = null;

/** Says when the key that is down was pressed, by its event's own clock; null once it is up. */
export function stampKey(at: number | null): void {
  pressedAt = at;
}

/** For judging pace: a busy tablet handles keys late and in bunches, so a reader looks slow and a person fast. */
export const keyTime = (): number => pressedAt ?? performance.now();
