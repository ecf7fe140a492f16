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
