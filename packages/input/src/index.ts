export { WEAR_MODES, type DisplayRotation, type MotionSample, type WearMode } from './motion';
export { Remainder } from './Remainder';
export type { Finger, ScreenPoint, ScreenSize, TouchSink } from './touch';
