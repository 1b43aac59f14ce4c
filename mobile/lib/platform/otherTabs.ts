export interface OtherTabs {
  /** Tells them who is now at work in this one. */
  announce: (userId: string) => void;
  onAnnounced: (listener: (userId: string) => void) => () => void;
}

/** A tablet runs one copy of the app. */
export const otherTabs: OtherTabs = { announce() {}, onAnnounced: () => () => {} };
