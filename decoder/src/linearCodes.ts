import type { ReaderOptions } from 'zxing-wasm/reader';
import type { SeenCode } from './seenCode';
import { blackAndWhiteVersions } from './bars';
import { boxBlur, sharpen, unblur } from './deblur';
import { colourOf, negativeOf } from './picture';
import type { ScanLines } from './scanLines';
import { LINEAR, readWithZxing } from './zxing';

type Filter = (line: Float32Array) => Float32Array;
type CardTest = (code: SeenCode) => boolean;

const ONE_LINE: ReaderOptions = {
  formats: LINEAR,
  binarizer: 'FixedThreshold',
  minLineCount: 1,
  tryRotate: false,
  tryInvert: false,
  tryDownscale: false,
};

export const QUICK_FILTERS: Filter[] = [
  (line) => boxBlur(line, 3),
  (line) => sharpen(boxBlur(line, 3), 7, 2.5),
];
/** Sharp bars can take one threshold for the whole line: midway, then for ink that has spread or shrunk. */
export const SHARP_FILTERS: Filter[] = [
  ...QUICK_FILTERS,
  ...[0.5, 0.3, 0.7].map(
    (cut): Filter =>
      (line) =>
        line.map((level) => Number(level > cut)),
  ),
];
/** In samples. The width of the blur is unknown, so each is tried. */
const BLUR_WIDTHS = [4.5, 6, 7.5, 9, 11, 13, 15, 17.5, 20, 23, 27];

async function readLine(line: Float32Array): Promise<SeenCode[]> {
  const codes: SeenCode[] = [];
  for (const cut of blackAndWhiteVersions(line)) {
    for (const levels of [cut, negativeOf(cut)]) {
      const row = colourOf({ width: levels.length, height: 1, levels });
      codes.push(...(await readWithZxing(row, ONE_LINE)));
    }
  }
  return codes;
}

/** Many tries on a poor picture also find misreads, so the lines must bear each other out. */
class Ballot {
  private readonly votes = new Map<string, { code: SeenCode; lines: Set<Float32Array> }>();

  constructor(
    private readonly isCard: CardTest,
    private readonly mayBeCutOff: boolean,
  ) {}

  /** Resolves to whether the line showed a card. */
  async poll(line: Float32Array, filter: Filter): Promise<boolean> {
    // ITF has no true end mark, so the part of one that is in view can read as a shorter number.
    const codes = (await readLine(filter(line))).filter(
      ({ symbology }) => !(this.mayBeCutOff && symbology.startsWith('ITF')),
    );
    for (const code of codes) {
      const vote = this.votes.get(code.text) ?? { code, lines: new Set() };
      this.votes.set(code.text, vote);
      vote.lines.add(line);
    }
    return codes.some(this.isCard);
  }

  /** What two lines agree on; nothing at all if any two readings name different cards. */
  agreed(): SeenCode[] {
    const votes = [...this.votes.values()];
    if (votes.filter(({ code }) => this.isCard(code)).length > 1) return [];
    return votes.filter(({ lines }) => lines.size >= 2).map(({ code }) => code);
  }
}

export async function readLines(
  { lines, mayBeCutOff }: ScanLines,
  filters: Filter[],
  isCard: CardTest,
): Promise<SeenCode[]> {
  const ballot = new Ballot(isCard, mayBeCutOff);
  for (const filter of filters) {
    for (const line of lines) await ballot.poll(line, filter);
    if (ballot.agreed().some(isCard)) break;
  }
  return ballot.agreed();
}

/** Unblurring is slow, so each width gets one line, and the others only if that one reads. */
export async function readBlurredLines(
  { lines, mayBeCutOff }: ScanLines,
  isCard: CardTest,
): Promise<SeenCode[]> {
  const ballot = new Ballot(isCard, mayBeCutOff);
  for (const [turn, width] of BLUR_WIDTHS.entries()) {
    const filter: Filter = (line) => unblur(line, width);
    const scout = lines[turn % 3];
    if (!scout || !(await ballot.poll(scout, filter))) continue;
    for (const line of lines) if (line !== scout) await ballot.poll(line, filter);
    if (ballot.agreed().some(isCard)) break;
  }
  return ballot.agreed();
}
