import type { HidSender } from '@wristwand/hid';

import type { ScreenPoint } from '../../touch';
import { WheelSteps } from '../../WheelSteps';
import { GRIP } from './ClickGuard';
import type { Gesture } from './Contact';

/** A finger on the scroll strip. The pointer stays put, so the wheel goes on reaching the same window. */
export class ScrollDrag implements Gesture {
  readonly grip = GRIP.frozen;
  readonly engaged = true;
  private readonly steps = new WheelSteps();

  constructor(
    private latest: ScreenPoint,
    private readonly sender: HidSender,
  ) {}

  move(point: ScreenPoint): void {
    this.sender.scroll(this.steps.take(point.y - this.latest.y));
    this.latest = point;
  }
}
