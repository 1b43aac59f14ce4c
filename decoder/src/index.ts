export { decodeFrame } from './decodeFrame';
export type { SeenCode } from './seenCode';
export { loadZxing } from './zxing';
