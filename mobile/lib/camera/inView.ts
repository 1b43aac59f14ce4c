/** A thing has left the view once the camera has looked for this long without seeing it. */
export const GONE_AFTER_MS = 2000;
/** A camera that has just started needs a moment to focus and set its exposure. */
const SETTLING_MS = 500;
/** However long one frame takes, it is one look. */
const LONGEST_LOOK_MS = 400;

let blindMs = 0;
const lookingTime = (): number => performance.now() - blindMs;

/** While a busy tablet is held up on one frame, nothing can be seen to leave. */
export function noteFrameTook(ms: number): void {
  blindMs += Math.max(0, ms - LONGEST_LOOK_MS);
}

/** What the camera has seen lately. Held in memory only, since it may be card numbers. */
export class InView {
  private readonly lastSeen = new Map<string, number>();

  see(thing: string): void {
    this.forgetGone();
    this.lastSeen.set(thing, lookingTime());
  }

  has(thing: string): boolean {
    this.forgetGone();
    return this.lastSeen.has(thing);
  }

  all(): string[] {
    this.forgetGone();
    return [...this.lastSeen.keys()];
  }

  forgetGone(): void {
    for (const [thing, time] of this.lastSeen) {
      if (lookingTime() - time > GONE_AFTER_MS) this.lastSeen.delete(thing);
    }
  }

  presumeStillThere(): void {
    for (const thing of this.lastSeen.keys()) {
      this.lastSeen.set(thing, lookingTime() + SETTLING_MS);
    }
  }
}
