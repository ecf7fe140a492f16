export const palette = {
  background: '#000',
  surface: '#0e0f12',
  control: '#1b1c20',
  hairline: '#34363c',
  text: '#eceef1',
  muted: '#9a9ca3',
  accent: '#5c8aff',
  accentWash: '#1a2236',
  onAccent: '#000',
  good: '#4ade80',
  bad: '#f87171',
  badWash: '#401617',
  scrim: 'rgba(0, 0, 0, 0.85)',
} as const;

/** The colours that text and icons may take. */
export type Tone = 'text' | 'muted' | 'accent' | 'onAccent' | 'good' | 'bad';

/** Sizes are in sp, for a watch and for a phone. */
export const typeScale = {
  caption: { fontFamily: 'Inter_400Regular', watch: 12, phone: 15 },
  body: { fontFamily: 'Inter_500Medium', watch: 14, phone: 18 },
  strong: { fontFamily: 'Inter_600SemiBold', watch: 14, phone: 18 },
  title: { fontFamily: 'Inter_600SemiBold', watch: 16, phone: 28 },
  digits: { fontFamily: 'Inter_600SemiBold', watch: 28, phone: 56 },
} as const;

export type TypeStyle = keyof typeof typeScale;

export function getLineHeight(fontSize: number): number {
  return Math.round(fontSize * 1.25);
}

/** Lengths are in dp, on a 4 dp grid. */
export const space = { tight: 4, small: 8, medium: 12, large: 16, wide: 24 } as const;

export const corner = { card: 16, panel: 28, pill: 999 } as const;

/** The least size of anything that can be tapped. */
export const TARGET = 48;

export const SLIDE_MS = 180;
/** How long a gesture hint stays before it fades. */
export const HINT_MS = 3500;
