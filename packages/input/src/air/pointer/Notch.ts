/** Takes a wide band around one frequency out of a signal, with less delay than a low-pass that did as much. */
export class Notch {
  private first = 0;
  private second = 0;

  constructor(private readonly hz: number) {}

  /** Two trapezoidal one-pole low-passes in a row. Twice their difference is the band. */
  apply(value: number, dt: number): number {
    const angle = Math.PI * this.hz * dt;
    const share = angle / (1 + angle);
    const once = this.first + share * (value - this.first);
    const twice = this.second + share * (once - this.second);
    this.first = 2 * once - this.first;
    this.second = 2 * twice - this.second;
    return value - 2 * (once - twice);
  }
}
