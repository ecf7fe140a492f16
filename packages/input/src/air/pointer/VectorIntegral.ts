import type { Vector } from './vector';

/** Integrates a vector over time without allocating, since it runs for every sample. */
export class VectorIntegral {
  private x = 0;
  private y = 0;
  private z = 0;

  addSample({ x, y, z }: Vector, dt: number): void {
    this.x += x * dt;
    this.y += y * dt;
    this.z += z * dt;
  }

  /** Returns the mean over `seconds`, and resets the integral to zero. */
  takeMean(seconds: number): Vector {
    const mean = { x: this.x / seconds, y: this.y / seconds, z: this.z / seconds };
    this.resetSum();
    return mean;
  }

  resetSum(): void {
    this.x = this.y = this.z = 0;
  }
}
