import type { FormFactor } from '@/platform/hardware/Hardware';

/** Sizes are in dp. */
type Display = { label: string; formFactor: FormFactor; width: number; height: number };

export const DISPLAYS = {
  round: { label: 'Round', formFactor: 'round', width: 227, height: 227 },
  small: { label: 'Small', formFactor: 'round', width: 192, height: 192 },
  square: { label: 'Square', formFactor: 'square', width: 180, height: 180 },
  phone: { label: 'Phone', formFactor: 'phone', width: 390, height: 844 },
} satisfies Record<string, Display>;

export type Screen = keyof typeof DISPLAYS;
