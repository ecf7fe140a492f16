import type { WearMode } from '../../motion';
import type { Vector } from './vector';

/** The sine of 15°. An arm nearer than that to the vertical has no roll to speak of, so the last one stands. */
const MIN_LEAN = 0.26;

/** Undoes the roll of the wrist: gives the rates that the device would read face up. Works on the formulas' axes. */
export class Leveller {
  private cos = 1;
  private sin = 0;

  apply(gyro: Vector, up: Vector, wearMode: WearMode): Vector {
    const inHand = wearMode === 'hand';
    const upAcross = inHand ? up.y : up.x;
    const lean = Math.sqrt(upAcross * upAcross + up.z * up.z);
    if (lean > MIN_LEAN) {
      this.cos = up.z / lean;
      this.sin = upAcross / lean;
    }
    const { cos, sin } = this;
    const rolled = inHand ? gyro.y : gyro.x;
    const across = cos * rolled - sin * gyro.z;
    const z = cos * gyro.z + sin * rolled;
    return inHand ? { x: gyro.x, y: across, z } : { x: across, y: gyro.y, z };
  }
}
