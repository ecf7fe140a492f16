/** Hands one report to the radio, and says whether the radio took it. */
export type Transport = (id: number, bytes: Uint8Array) => boolean;

/** The most that one mouse report carries on an axis. */
export const MAX_STEP = 127;
export const MAX_KEYS = 6;
/** How long a generated click or key stays down. TV apps poll their input and miss shorter ones. */
export const TAP_MS = 40;
/** The wait before offering the radio a state that it didn't take. */
export const RETRY_MS = 20;

export function mouseReport(buttons: number, dx: number, dy: number, wheel: number): Uint8Array {
  const bytes = new Uint8Array(4);
  bytes[0] = buttons;
  bytes[1] = dx;
  bytes[2] = dy;
  bytes[3] = wheel;
  return bytes;
}

export function keyboardReport(modifiers: number, keys: readonly number[]): Uint8Array {
  const bytes = new Uint8Array(2 + MAX_KEYS);
  bytes[0] = modifiers;
  bytes.set(keys, 2);
  return bytes;
}

export function consumerReport(usage: number): Uint8Array {
  return Uint8Array.of(usage & 0xff, usage >> 8);
}
