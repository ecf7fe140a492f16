export type Vector = Readonly<{ x: number; y: number; z: number }>;

export const ZERO: Vector = { x: 0, y: 0, z: 0 };

/** `a` plus `times` × `b`. */
export function add(a: Vector, b: Vector, times: number): Vector {
  return { x: a.x + times * b.x, y: a.y + times * b.y, z: a.z + times * b.z };
}

export function scale(a: Vector, times: number): Vector {
  return add(ZERO, a, times);
}

export function getMidpoint(a: Vector, b: Vector): Vector {
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2, z: (a.z + b.z) / 2 };
}

export function dot(a: Vector, b: Vector): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function cross(a: Vector, b: Vector): Vector {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

export function lengthOf(a: Vector): number {
  return Math.sqrt(dot(a, a));
}

export function gapBetween(a: Vector, b: Vector): number {
  return lengthOf(add(a, b, -1));
}

export function normalise(a: Vector): Vector {
  return scale(a, 1 / lengthOf(a));
}
