import { NOMINAL_INTERVAL } from './formulas';

/** A step in time of more than this many usual intervals, either way, is a break in the stream. */
const BREAK_INTERVALS = 4.5;
/** The most of a break, in seconds, that the late samples behind it may make up. */
const MAX_OWED = 0.25;
/** After this many samples in a row that were worth no time, the timestamps are stuck. */
const MAX_TIMELESS = 5;
/** How far each sample draws the usual interval towards its own. */
const ADAPTATION = 0.05;

/** Says how much time each sample stands for. Sound timestamps are taken as they are. */
export class SampleTimes {
  private latest = NaN;
  private usual = NOMINAL_INTERVAL;
  private owed = 0;
  private timeless = 0;

  /** In seconds. Zero for a sample whose time has been counted already. */
  durationOf(t: number): number {
    const { usual } = this;
    const longest = BREAK_INTERVALS * usual;
    const elapsed = t - this.latest;
    // Written so that NaN, as on the first sample, is a break too.
    if (!(Math.abs(elapsed) <= longest)) {
      // One reading says nothing of what the arm did through a gap, so it isn't stretched across it.
      this.latest = t;
      this.owed = elapsed > 0 ? Math.min(elapsed - usual, MAX_OWED) : 0;
      if (elapsed > 0 && elapsed < MAX_OWED) this.adapt(longest);
      return usual;
    }

    let duration = Math.max(elapsed, 0);
    if (elapsed > 0) this.latest = t;
    if (duration < usual / 2) {
      // Samples stamped on delivery come in a bunch after a delay, and belong to the time that it took.
      const repaid = Math.min(this.owed, usual - duration);
      this.owed -= repaid;
      duration += repaid;
    }
    if (duration === 0) return ++this.timeless > MAX_TIMELESS ? usual : 0;
    this.timeless = 0;
    this.adapt(duration);
    return duration;
  }

  private adapt(interval: number): void {
    this.usual += ADAPTATION * (interval - this.usual);
  }
}
