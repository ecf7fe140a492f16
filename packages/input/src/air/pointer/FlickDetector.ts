import { MAX_STEP, type Rate } from '@wristwand/hid';

import type { Turn } from '../types';
import { COUNTS_PER_RADIAN } from './formulas';

const MAX_RADIANS_PER_REPORT = MAX_STEP / COUNTS_PER_RADIAN;
/** A flick starts when the estimated report backlog exceeds this, and ends when the backlog is empty. */
const FLICK_BACKLOG_SECONDS = 0.1;

/** Detects movement too fast for the mouse reports to carry. */
export class FlickDetector {
  private backlogSeconds = 0;
  private isFlicking = false;

  detectFlick({ x, y }: Turn, dt: number, reportRate: Rate): boolean {
    const reportCount = (Math.max(Math.abs(x), Math.abs(y)) * dt) / MAX_RADIANS_PER_REPORT;
    this.backlogSeconds = Math.max(this.backlogSeconds + reportCount / reportRate - dt, 0);
    this.isFlicking = this.backlogSeconds > (this.isFlicking ? 0 : FLICK_BACKLOG_SECONDS);
    return this.isFlicking;
  }
}
