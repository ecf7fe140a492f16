import { KEY } from '../usages';

export type Keystroke = { usage: number; shift: boolean; isLetter: boolean };

/** Runs of keys with consecutive usages: what each types alone, and with Shift. */
const KEY_RUNS = [
  { firstUsage: 0x04, alone: 'abcdefghijklmnopqrstuvwxyz', shifted: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ' },
  { firstUsage: 0x1e, alone: '1234567890', shifted: '!@#$%^&*()' },
  { firstUsage: KEY.enter, alone: '\n', shifted: '' },
  { firstUsage: KEY.tab, alone: '\t ', shifted: '' },
  { firstUsage: 0x2d, alone: '-=[]\\', shifted: '_+{}|' },
  { firstUsage: 0x33, alone: ";'`,./", shifted: ':"~<>?' },
];

const KEYSTROKES = new Map<string, Keystroke>();
for (const { firstUsage, alone, shifted } of KEY_RUNS) {
  for (const run of [alone, shifted]) {
    for (const [offset, character] of [...run].entries()) {
      KEYSTROKES.set(character, { usage: firstUsage + offset, shift: run === shifted, isLetter: /[a-z]/i.test(character) });
    }
  }
}

/** Undefined for a character that a US keyboard can't type. */
export function keystrokeFor(character: string): Keystroke | undefined {
  return KEYSTROKES.get(character);
}

export function canType(character: string): boolean {
  return KEYSTROKES.has(character);
}
