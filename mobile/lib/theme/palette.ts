/** Every colour, named by role. Tailwind's classes are made from this. */
export const palette = {
  paper: '#FFFFFF',
  canvas: '#F9FAFB',
  well: '#F3F4F6',
  line: '#E5E7EB',
  'line-firm': '#D1D5DB',
  'line-strong': '#8A919E',
  scrim: 'rgba(17, 24, 39, 0.5)',
  ink: '#111827',
  'ink-soft': '#374151',
  'ink-muted': '#636A77',
  accent: '#B03B1A',
  'accent-bright': '#EB592E',
  'accent-tint': '#FEF0EB',
  'accent-wash': '#FCDACD',
  good: '#047857',
  'good-tint': '#ECFDF5',
  caution: '#A04A08',
  'caution-tint': '#FEF3C7',
  danger: '#B91C1C',
  'danger-tint': '#FEE2E2',
} as const;

export type Colour = keyof typeof palette;

export type Tone = 'accent' | 'good' | 'caution' | 'danger' | 'neutral';

/** The text colour and ground that go together for each tone. */
export const TONES: Record<Tone, { ink: Colour; ground: Colour }> = {
  accent: { ink: 'accent', ground: 'accent-tint' },
  good: { ink: 'good', ground: 'good-tint' },
  caution: { ink: 'caution', ground: 'caution-tint' },
  danger: { ink: 'danger', ground: 'danger-tint' },
  neutral: { ink: 'ink-soft', ground: 'well' },
};
