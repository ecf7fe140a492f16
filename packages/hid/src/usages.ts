/** Bits of the mouse report's first byte. */
export const BUTTON = { left: 0b001, right: 0b010, middle: 0b100 } as const;

/** Bits of the keyboard report's first byte. */
export const MODIFIER = { none: 0, leftShift: 0b010 } as const;

/** Bits of the LED report that the host sends. */
export const LED = { capsLock: 0b010 } as const;

/** Keyboard-page usages of the keys that gestures and buttons send. */
export const KEY = {
  enter: 0x28,
  escape: 0x29,
  backspace: 0x2a,
  tab: 0x2b,
  space: 0x2c,
  capsLock: 0x39,
  right: 0x4f,
  left: 0x50,
  down: 0x51,
  up: 0x52,
} as const;

/** Consumer-page usages. Android TV reads the last two as its Home and Back. */
export const MEDIA_KEY = {
  next: 0xb5,
  previous: 0xb6,
  playPause: 0xcd,
  mute: 0xe2,
  volumeUp: 0xe9,
  volumeDown: 0xea,
  home: 0x223,
  back: 0x224,
} as const;
