/** A place on the screen in dp, from its top left corner. */
export type ScreenPoint = { x: number; y: number };
export type ScreenSize = { width: number; height: number };

export type Finger = ScreenPoint & { id: number };

/** Where a surface sends its raw touches, one finger a call. */
export type TouchSink = {
  down: (finger: Finger) => void;
  /** A finger that never came down, or did so before a cancel, is ignored here and in `up`. */
  move: (finger: Finger) => void;
  up: (finger: Finger) => void;
  /** Forgets every finger, releases what they pressed and triggers nothing. Safe at any time. */
  cancel: () => void;
};

export type ScreenRect = ScreenPoint & ScreenSize;

export type Direction = 'up' | 'down' | 'left' | 'right';

/** A tap is a contact shorter than this, */
export const TAP_MAX_MS = 200;
/** which moves less than this. */
export const TAP_SLOP_DP = 10;

export function distanceBetween(from: ScreenPoint, to: ScreenPoint): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** The way that a movement mostly goes. */
export function directionOf(from: ScreenPoint, to: ScreenPoint): Direction {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  if (Math.abs(dx) > Math.abs(dy)) return dx > 0 ? 'right' : 'left';
  return dy > 0 ? 'down' : 'up';
}

export function contains({ x, y, width, height }: ScreenRect, point: ScreenPoint): boolean {
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}
