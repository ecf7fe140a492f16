export const WEAR_MODES = ['leftWrist', 'rightWrist', 'hand'] as const;
export type WearMode = (typeof WEAR_MODES)[number];

/** Android's `Display.getRotation()`, in degrees. A watch worn with its crown on the left reports 180. */
export type DisplayRotation = 0 | 90 | 180 | 270;

/** One gyroscope reading with the latest acceleration, on Android's raw device axes. */
export type MotionSample = {
  /** The sensor's own time, in seconds. */
  t: number;
  /** Rates of turn, in rad/s. */
  gx: number;
  gy: number;
  gz: number;
  /** In m/s², gravity included: an axis that points up reads +9.81. NaN where there is no reading. */
  ax: number;
  ay: number;
  az: number;
};
