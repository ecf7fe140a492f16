import { usageOf, type Usage } from './parseDescriptor';

const PAGE = { keyboard: 0x07, buttons: 0x09, consumer: 0x0c } as const;

/** Gives consecutive usages, from `firstId`, one value each. */
function run(page: number, firstId: number, values: Iterable<string>): [Usage, string][] {
  return Array.from(values, (value, index) => [usageOf(page, firstId + index), value]);
}

// 0x32 is a key that US keyboards lack.
const PLAIN = new Map([
  ...run(PAGE.keyboard, 0x04, 'abcdefghijklmnopqrstuvwxyz1234567890'),
  ...run(PAGE.keyboard, 0x2b, '\t -=[]\\'),
  ...run(PAGE.keyboard, 0x33, ";'`,./"),
]);
const SHIFTED = new Map([
  ...run(PAGE.keyboard, 0x04, 'ABCDEFGHIJKLMNOPQRSTUVWXYZ!@#$%^&*()'),
  ...run(PAGE.keyboard, 0x2b, '\t _+{}|'),
  ...run(PAGE.keyboard, 0x33, ':"~<>?'),
]);

const NAMES = new Map([
  ...run(PAGE.buttons, 0x01, ['Left button', 'Right button', 'Middle button']),
  ...run(PAGE.keyboard, 0x28, ['Enter', 'Escape', 'Backspace', 'Tab', 'Space']),
  ...run(PAGE.keyboard, 0x39, ['Caps Lock']),
  ...run(PAGE.keyboard, 0x4f, ['Right', 'Left', 'Down', 'Up']),
  ...run(PAGE.keyboard, 0xe0, ['Control', 'Shift', 'Alt', 'GUI', 'Control', 'Shift', 'Alt', 'GUI']),
  ...run(PAGE.consumer, 0xb5, ['Next track', 'Previous track']),
  ...run(PAGE.consumer, 0xcd, ['Play/Pause']),
  ...run(PAGE.consumer, 0xe2, ['Mute']),
  ...run(PAGE.consumer, 0xe9, ['Volume up', 'Volume down']),
  ...run(PAGE.consumer, 0x223, ['Home', 'Back']),
]);

/** What is printed on a key or button. */
export function nameOf(usage: Usage): string {
  return NAMES.get(usage) ?? PLAIN.get(usage)?.toUpperCase() ?? `0x${usage.toString(16)}`;
}

/** What a key types, if anything. Caps Lock reverses Shift for letters only. */
export function characterOf(usage: Usage, shift: boolean, capsLock: boolean): string | undefined {
  const isLetter = /[a-z]/.test(PLAIN.get(usage) ?? '');
  return (shift === (capsLock && isLetter) ? PLAIN : SHIFTED).get(usage);
}

export function isButton(usage: Usage): boolean {
  return usage >>> 16 === PAGE.buttons;
}
