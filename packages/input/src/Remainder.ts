/** Turns fractional amounts into whole ones, carrying what is left over into the next. */
export class Remainder {
  private carried = 0;

  take(amount: number): number {
    const total = this.carried + amount;
    // The nudge keeps a sum such as ten times 0.1 from falling just short of its whole.
    const whole = Math.trunc(total * (1 + 1e-9)) || 0;
    this.carried = total - whole;
    return whole;
  }

  clear(): void {
    this.carried = 0;
  }
}
