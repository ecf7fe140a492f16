export const REPORT_ID = { mouse: 1, keyboard: 2, consumer: 3 } as const;

// Report 1: buttons, dx, dy, wheel.
const MOUSE = [
  [0x05, 0x01], // Usage page: generic desktop
  [0x09, 0x02], // Usage: mouse
  [0xa1, 0x01], // Collection: application
  [0x85, REPORT_ID.mouse],
  [0x09, 0x01], // Usage: pointer
  [0xa1, 0x00], // Collection: physical

  [0x05, 0x09], // Usage page: buttons
  [0x19, 0x01], // From button 1 (left)
  [0x29, 0x03], // to button 3 (middle),
  [0x15, 0x00], // each 0
  [0x25, 0x01], // or 1,
  [0x75, 0x01], // in one bit,
  [0x95, 0x03], // three times.
  [0x81, 0x02], // Input: data, variable, absolute
  [0x95, 0x05], // Five more bits fill the byte.
  [0x81, 0x03], // Input: constant

  [0x05, 0x01], // Usage page: generic desktop
  [0x09, 0x30], // X,
  [0x09, 0x31], // Y
  [0x09, 0x38], // and wheel,
  [0x15, 0x81], // each from -127
  [0x25, 0x7f], // to 127,
  [0x75, 0x08], // in one byte,
  [0x95, 0x03], // three times.
  [0x81, 0x06], // Input: data, variable, relative

  [0xc0], // End of the physical collection
  [0xc0], // End of the mouse
];

// Report 2: modifiers, a reserved byte and six keys in; one byte of LEDs out.
const KEYBOARD = [
  [0x05, 0x01], // Usage page: generic desktop
  [0x09, 0x06], // Usage: keyboard
  [0xa1, 0x01], // Collection: application
  [0x85, REPORT_ID.keyboard],

  [0x05, 0x07], // Usage page: keys
  [0x19, 0xe0], // From left Control
  [0x29, 0xe7], // to right GUI,
  [0x15, 0x00], // each 0
  [0x25, 0x01], // or 1,
  [0x75, 0x01], // in one bit,
  [0x95, 0x08], // eight times.
  [0x81, 0x02], // Input: data, variable, absolute
  [0x75, 0x08], // One reserved byte,
  [0x95, 0x01], // once.
  [0x81, 0x03], // Input: constant

  [0x19, 0x00], // From no key
  [0x29, 0x65], // to Application, the last of a 101-key board,
  [0x25, 0x65], // each sent as its own usage,
  [0x95, 0x06], // in six one-byte slots.
  [0x81, 0x00], // Input: data, array

  [0x05, 0x08], // Usage page: LEDs
  [0x19, 0x01], // From Num Lock
  [0x29, 0x05], // to Kana (Caps Lock is the second),
  [0x25, 0x01], // each 0 or 1,
  [0x75, 0x01], // in one bit,
  [0x95, 0x05], // five times.
  [0x91, 0x02], // Output: data, variable, absolute
  [0x95, 0x03], // Three more bits fill the byte.
  [0x91, 0x03], // Output: constant

  [0xc0], // End of the keyboard
];

// Report 3: one media key at a time.
const CONSUMER = [
  [0x05, 0x0c], // Usage page: consumer
  [0x09, 0x01], // Usage: consumer control
  [0xa1, 0x01], // Collection: application
  [0x85, REPORT_ID.consumer],
  [0x19, 0x00], // From no usage
  [0x2a, 0xff, 0x03], // to 0x3FF, so that a later release can add keys without a new pairing,
  [0x15, 0x00], // each sent as its own usage, from 0
  [0x26, 0xff, 0x03], // to 0x3FF,
  [0x75, 0x10], // in sixteen bits,
  [0x95, 0x01], // once.
  [0x81, 0x00], // Input: data, array
  [0xc0], // End of the consumer control
];

/** Hosts cache this when they pair. Any change to it makes every user pair every host again. */
export const REPORT_DESCRIPTOR: Uint8Array = Uint8Array.from([...MOUSE, ...KEYBOARD, ...CONSUMER].flat());
