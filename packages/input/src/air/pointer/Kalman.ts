/** A Kalman filter over the errors of some estimates, which the caller keeps and corrects. Errors go by index. */
export class Kalman {
  private readonly errors: Float64Array;
  private readonly covariance: Float64Array;

  constructor(private readonly size: number) {
    this.errors = new Float64Array(size);
    this.covariance = new Float64Array(size * size);
  }

  getVariance(index: number): number {
    return this.covariance[index * this.size + index]!;
  }

  /** Forgets all that is known of one error, but for its likely size. */
  reset(index: number, variance: number): void {
    const { size, covariance } = this;
    for (let other = 0; other < size; other++) covariance[index * size + other] = covariance[other * size + index] = 0;
    covariance[index * size + index] = variance;
  }

  /** One error has changed at random. */
  blur(index: number, variance: number): void {
    this.covariance[index * this.size + index]! += variance;
  }

  /** One error has grown by `times` another. */
  couple(index: number, source: number, times: number): void {
    const { size, covariance } = this;
    for (let other = 0; other < size; other++)
      covariance[index * size + other]! += times * covariance[source * size + other]!;
    for (let other = 0; other < size; other++)
      covariance[other * size + index]! += times * covariance[other * size + source]!;
  }

  /** A noisy measurement of one error, which also tells of those that are coupled to it. */
  observe(index: number, value: number, variance: number): void {
    const { size, covariance, errors } = this;
    const shared = covariance.slice(index * size, (index + 1) * size);
    const total = shared[index]! + variance;
    const surprise = value - errors[index]!;
    for (let row = 0, cell = 0; row < size; row++) {
      const gain = shared[row]! / total;
      errors[row]! += gain * surprise;
      for (let column = 0; column < size; column++) covariance[cell++]! -= gain * shared[column]!;
    }
  }

  /** Hands over an error for the caller to correct, and so takes it to be gone. */
  take(index: number): number {
    const error = this.errors[index]!;
    this.errors[index] = 0;
    return error;
  }
}
