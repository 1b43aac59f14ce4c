/** The shake on bad input: how far each swing goes, and how long it takes. */
export const SWINGS = [-8, 8, -4, 0];
export const SWING_MS = 60;

/** A shorter wait gets no spinner, since drawing one would only lengthen it. */
export const UNNOTICED_MS = 150;
