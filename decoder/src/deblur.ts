import { clamp } from './picture';

/** Averages each sample with its neighbours over `width` samples, which need not be whole. */
export function boxBlur(
  levels: Float32Array,
  width: number,
  blurred: Float32Array = new Float32Array(levels.length),
): Float32Array {
  const last = levels.length - 1;
  const span = Math.max(1, width);
  const reach = Math.floor((span - 1) / 2);
  const rim = (span - 1) / 2 - reach;
  let sum = 0;
  for (let at = -reach; at <= reach; at++) sum += levels[clamp(at, 0, last)] ?? 0;
  let behind = levels[0] ?? 0;
  for (let at = 0; at <= last; at++) {
    const ahead = levels[Math.min(at + reach + 1, last)] ?? 0;
    blurred[at] = (sum + rim * (ahead + behind)) / span;
    behind = levels[Math.max(at - reach, 0)] ?? 0;
    sum += ahead - behind;
  }
  return blurred;
}

/** An unsharp mask. */
export function sharpen(levels: Float32Array, width: number, amount: number): Float32Array {
  const result = boxBlur(boxBlur(levels, width), width);
  for (let at = 0; at < result.length; at++) {
    result[at] = (1 + amount) * (levels[at] ?? 0) - amount * (result[at] ?? 0);
  }
  return result;
}

/** More rounds start to turn noise into bars. */
const ROUNDS = 45;
/** A second, narrower blur rounds off the first, so that one shape serves for motion and focus. */
const ROUNDING = 0.6;

/**
 * The bars that, blurred over `width` samples, would look like `line`, whose black is 0 and white
 * is 1. Knowing that nothing is blacker or whiter than that brings back thin bars which no filter
 * could. (Projected gradient descent, with Nesterov's momentum.)
 */
export function unblur(line: Float32Array, width: number): Float32Array {
  const [scratch, blurred] = [new Float32Array(line.length), new Float32Array(line.length)];
  const blur = (levels: Float32Array): Float32Array =>
    boxBlur(boxBlur(levels, width, scratch), ROUNDING * width, blurred);

  const target = blur(line).slice();
  const best = line.slice();
  const guess = line.slice();
  for (let round = 0; round < ROUNDS; round++) {
    const seen = blur(blur(guess));
    const momentum = round / (round + 3);
    for (let at = 0; at < line.length; at++) {
      const next = clamp((guess[at] ?? 0) + (target[at] ?? 0) - (seen[at] ?? 0), 0, 1);
      guess[at] = next + momentum * (next - (best[at] ?? 0));
      best[at] = next;
    }
  }
  return best;
}
