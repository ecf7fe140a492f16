import type { Cancel } from '@wristwand/hid';

import { directionOf, distanceBetween, TAP_SLOP_DP, type Direction, type ScreenPoint } from '../../touch';
import type { AirOptions } from '../types';
import { GRIP, type Grip } from './ClickGuard';
import type { Gesture } from './Contact';
import type { Control } from './controls';

/** Short enough to fit between the Left button and the edge of a small watch. */
const SWIPE_DP = 30;

type State = 'undecided' | 'held' | 'swipingUpright' | 'swipingAcross';

function isUpright(direction: Direction): boolean {
  return direction === 'up' || direction === 'down';
}

/** A touch on a control. It is a tap if it lifts first, a hold if it stays, and a swipe if it moves: never two of them. */
export class PressOrSwipe implements Gesture {
  private state: State = 'undecided';
  private latest: ScreenPoint;
  private readonly stopWaiting: Cancel;

  constructor(
    private readonly control: Control,
    private readonly start: ScreenPoint,
    private readonly options: AirOptions,
    onTimeout: () => void,
  ) {
    this.latest = start;
    this.stopWaiting = options.clock.after(control.holdMs, () => {
      this.state = 'held';
      control.hold?.();
      onTimeout();
    });
  }

  get engaged(): boolean {
    return this.state === 'undecided' || this.state === 'held';
  }

  get grip(): Grip {
    if (this.control.freezes || !this.engaged) return GRIP.frozen;
    return this.state === 'held' ? GRIP.resting : GRIP.undecided;
  }

  move(point: ScreenPoint): void {
    this.latest = point;
    const maySwipe = this.state === 'undecided' || (this.state === 'held' && this.control.swipesAfterHold);
    if (maySwipe && distanceBetween(this.start, point) > TAP_SLOP_DP) {
      this.stopWaiting();
      this.state = isUpright(directionOf(this.start, point)) ? 'swipingUpright' : 'swipingAcross';
    }
    if (this.state === 'swipingUpright') this.options.onEvent({ type: 'pulled', dy: point.y - this.start.y });
  }

  lift(): void {
    this.stopWaiting();
    if (this.state === 'undecided') this.control.tap?.();
    else if (this.state === 'held') this.control.release?.();
    else this.options.onEvent({ type: 'swiped', direction: this.swipeDirection() });
  }

  cancel(): void {
    this.stopWaiting();
    if (this.state === 'held') this.control.release?.();
    else if (this.state !== 'undecided') this.options.onEvent({ type: 'swiped', direction: null });
  }

  /** A swipe keeps the axis that it set off on, since a drawer may be following it. */
  private swipeDirection(): Exclude<Direction, 'right'> | null {
    if (this.state === 'swipingAcross') return this.start.x - this.latest.x >= SWIPE_DP ? 'left' : null;
    const dy = this.latest.y - this.start.y;
    if (Math.abs(dy) < SWIPE_DP) return null;
    return dy > 0 ? 'down' : 'up';
  }
}
