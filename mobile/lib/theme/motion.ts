/** The shake on bad input: how far each swing goes, and how long it takes. */
export const SWINGS = [-8, 8, -4, 0];
export const SWING_MS = 60;
