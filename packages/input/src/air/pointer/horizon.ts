import { cross, dot, normalise, type Vector } from './vector';

/** The world's directions, as unit vectors on the device's axes. With no compass, east is any level direction. */
export type Horizon = Readonly<{ east: Vector; north: Vector; up: Vector }>;

export function horizonAround(upwards: Vector, eastwards?: Vector): Horizon {
  const up = normalise(upwards);
  const north = normalise(cross(up, eastwards ?? (Math.abs(up.x) < 0.5 ? { x: 1, y: 0, z: 0 } : { x: 0, y: 1, z: 0 })));
  return { east: cross(north, up), north, up };
}

/** The horizon after the device has turned at `rate` (rad/s) for `dt` seconds. */
export function carry({ east, up }: Horizon, rate: Vector, dt: number): Horizon {
  // Rodrigues' formula, with short series for its sine and cosine.
  const angleSquared = dot(rate, rate) * dt * dt;
  const sideways = dt * (1 - angleSquared / 6);
  const inwards = dt * dt * (0.5 - angleSquared / 24);
  const turnedEast = rotateDirection(east, rate, sideways, inwards);
  const turnedUp = rotateDirection(up, rate, sideways, inwards);
  return { east: turnedEast, north: cross(turnedUp, turnedEast), up: turnedUp };
}

/** The cross products are inlined to avoid allocating intermediate vectors, since this runs twice per sample. */
function rotateDirection({ x, y, z }: Vector, { x: rx, y: ry, z: rz }: Vector, sideways: number, inwards: number): Vector {
  const tx = y * rz - z * ry;
  const ty = z * rx - x * rz;
  const tz = x * ry - y * rx;
  return {
    x: x + sideways * tx + inwards * (ty * rz - tz * ry),
    y: y + sideways * ty + inwards * (tz * rx - tx * rz),
    z: z + sideways * tz + inwards * (tx * ry - ty * rx),
  };
}
