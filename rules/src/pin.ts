export const PIN_LENGTH = 6;
/** Wrong ones in a row, after which a PIN is off until its owner gives their password. */
export const MAX_WRONG_PINS = 5;

const REPEAT = /^(\d{1,3})\1+$/;
const RUNS = ['0123456789'.repeat(2), '9876543210'.repeat(2)];

/** Why this cannot be chosen as a PIN; null if it can. */
export function pinObstacle(pin: string): string | null {
  if (pin.length !== PIN_LENGTH || /\D/.test(pin)) return `A PIN has ${PIN_LENGTH} digits.`;
  if (REPEAT.test(pin)) return 'A PIN that repeats itself is easy to guess. Choose another.';
  if (RUNS.some((run) => run.includes(pin))) {
    return 'A PIN that counts up or down is easy to guess. Choose another.';
  }
  return null;
}
