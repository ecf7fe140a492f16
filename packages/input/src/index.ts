export * from './air';
export { LONG_PRESS_MS, SWIPE_KEYS, type CentreKey } from './keys/CentreGestures';
export { CursorKeys, type CursorKeysEvent } from './keys/CursorKeys';
export { EDGE_SHARE, sameZone, type Band, type Zone } from './keys/zones';
export { WEAR_MODES, type DisplayRotation, type MotionSample, type WearMode } from './motion';
export type { Direction, Finger, ScreenPoint, ScreenRect, TouchSink } from './touch';
export { Touchpad, type TouchpadEvent } from './touchpad/Touchpad';
