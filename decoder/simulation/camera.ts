import { CARD } from './card';

export const FRAME = { width: 1280, height: 720 };

/** How a card is held and lit. Lengths are in the frame's pixels. */
export interface Shot {
  cardWidth: number;
  offset?: [x: number, y: number];
  degrees?: number;
  /** How much nearer the card's right and bottom edges are, as a share of its distance. */
  lean?: [right: number, bottom: number];
  mirrored?: boolean;
  /** The radius of the disc that a point is spread over. */
  defocus?: number;
  motion?: [x: number, y: number];
  exposure?: number;
  noise?: number;
  /** From 0 to 1, on the barcode. */
  glare?: number;
}

const SUBPIXELS = 5;
const GAMMA = 2.2;
const COUNTER = 0.12;
const LIGHT = Float32Array.from({ length: 256 }, (_, level) => (level / 255) ** GAMMA);

/** The light on the sensor. A lens blurs light, not the encoded brightness. */
function project(card: Uint8Array, shot: Shot): Float32Array {
  const [offsetX, offsetY] = shot.offset ?? [0, 0];
  const [leanRight, leanDown] = shot.lean ?? [0, 0];
  const { cardWidth, degrees = 0, glare = 0, mirrored = false } = shot;
  const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];

  function lightAt(x: number, y: number, counter: number): number {
    const right = (x - FRAME.width / 2 - offsetX) / cardWidth;
    const down = (y - FRAME.height / 2 - offsetY) / cardWidth;
    const u = (right * cos + down * sin) * (mirrored ? -1 : 1);
    const v = down * cos - right * sin;
    const scale = CARD.width / (1 + leanRight * u + leanDown * v);
    const column = u * scale + CARD.width / 2;
    const row = v * scale + CARD.height / 2;
    if (scale < 0 || column < 0 || row < 0 || column >= CARD.width || row >= CARD.height) {
      return counter;
    }
    const shine = glare && glare * Math.exp(-((u - 0.04) ** 2 + (v - 0.16) ** 2) / 0.015);
    return (LIGHT[card[(row | 0) * CARD.width + (column | 0)] ?? 0] ?? 0) + shine;
  }

  const light = new Float32Array(FRAME.width * FRAME.height);
  for (let y = 0; y < FRAME.height; y++) {
    for (let x = 0; x < FRAME.width; x++) {
      const woodGrain = COUNTER * (1 + 0.2 * Math.sin(y / 14 + x / 130));
      let sum = 0;
      for (let part = 0; part < SUBPIXELS; part++) {
        sum += lightAt(x + part / SUBPIXELS, y + ((2 * part) % SUBPIXELS) / SUBPIXELS, woodGrain);
      }
      light[y * FRAME.width + x] = sum / SUBPIXELS;
    }
  }
  return light;
}

function blur(light: Float32Array, { defocus = 0.7, motion = [0, 0] }: Shot): Float32Array {
  // Points spread evenly over the disc by the golden angle, and along the motion.
  const POINTS = 4001;
  const shares = new Map<number, number>();
  for (let point = 0; point < POINTS; point++) {
    const radius = defocus * Math.sqrt(point / POINTS);
    const moved = ((point * Math.SQRT2) % 1) - 0.5;
    const x = Math.round(radius * Math.cos(point * 2.39996) + moved * motion[0]);
    const y = Math.round(radius * Math.sin(point * 2.39996) + moved * motion[1]);
    shares.set(y * FRAME.width + x, (shares.get(y * FRAME.width + x) ?? 0) + 1 / POINTS);
  }
  const blurred = new Float32Array(light.length);
  for (const [shift, share] of shares) {
    for (let at = Math.max(0, -shift); at < light.length - Math.max(0, shift); at++) {
      blurred[at] = (blurred[at] ?? 0) + share * (light[at + shift] ?? 0);
    }
  }
  return blurred;
}

/** A simulated camera frame, as one byte of brightness a pixel. */
export function photograph(card: Uint8Array, shot: Shot): Uint8Array {
  const { exposure = 1, noise = 2 } = shot;
  const light = blur(project(card, shot), shot);
  const levels = new Uint8ClampedArray(light.length);
  for (let at = 0; at < light.length; at++) {
    const grain = 2.45 * noise * (Math.random() - Math.random());
    levels[at] = 255 * exposure * (light[at] ?? 0) ** (1 / GAMMA) + grain;
  }
  return new Uint8Array(levels.buffer);
}
