export interface SlipLine {
  label: string;
  value: string;
  strong?: boolean;
  flagged?: boolean;
}

export interface SlipSection {
  title?: string;
  lines: SlipLine[];
  /** A paragraph, for a list too long to give each entry a line. */
  text?: string;
}

/** A receipt or a report, as both the screen and the printer show it. */
export interface Slip {
  /** A slip whose identity has been printed before is a reprint. One without is never. */
  identity?: string;
  heading: string;
  subheading: string;
  address?: string | null;
  title: string;
  /** Stamps such as "Reprint" and "Voided". */
  marks: string[];
  sections: SlipSection[];
  footer?: string | null;
}

/** Drops the entries that a condition left out. */
export function present<Item>(items: (Item | false | null | undefined)[]): Item[] {
  return items.filter((item): item is Item => Boolean(item));
}
