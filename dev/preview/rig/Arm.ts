import type { WearMode } from '@wristwand/input';
import { createStore } from 'zustand/vanilla';

import { createTremor, type ArmPose } from '../../../test/standIns/arm';
import { RADIANS_PER_DEGREE } from '../../../test/standIns/traces';
import { clamp } from '../../computer/desktop/desktop';

/** In degrees from straight ahead. */
export type Aim = { right: number; up: number };

export type ArmDials = {
  /** In degrees. */
  roll: number;
  /** The tremor's amplitude, in degrees. */
  tremor: number;
  /** Where the device really sits. */
  mount: WearMode | 'asSet';
};

export const DEGREES_PER_DRAGGED_PIXEL = 0.125;
const REACH: Aim = { right: 70, up: 50 };
const STEERING_DEGREES_PER_SECOND = 16;
/** The time constant, in seconds, with which the arm follows its aim. It smooths a mouse's steps. */
const FOLLOW_SECONDS = 0.04;
/** Closer than this, in degrees, the arm has arrived, and then reads exactly still. */
const ARRIVED = 0.001;

/** A modelled forearm. It goes where it is aimed, a little late and with the tremor that is dialled in. */
export class Arm {
  readonly aim = createStore<Aim>(() => ({ right: 0, up: 0 }));
  readonly dials = createStore<ArmDials>(() => ({ roll: 0, tremor: 0, mount: 'asSet' }));
  private readonly shake = createTremor(1);
  private degrees: ArmPose = { right: 0, up: 0, roll: 0 };
  private steering: Aim = { right: 0, up: 0 };

  swing(by: Aim): void {
    this.aim.setState(({ right, up }) => ({
      right: clamp(right + by.right, -REACH.right, REACH.right),
      up: clamp(up + by.up, -REACH.up, REACH.up),
    }));
  }

  /** Keeps the arm swinging in a direction whose parts are -1, 0 or 1. */
  steer(direction: Aim): void {
    this.steering = direction;
  }

  /** Puts the arm on its aim at once, and gives its pose at `t` seconds. */
  settle(t: number): ArmPose {
    this.degrees = this.goal();
    return this.poseAt(t);
  }

  /** Moves the arm on by `dt` seconds, and gives its pose at `t` seconds. */
  step(t: number, dt: number): ArmPose {
    const { right, up } = this.steering;
    const stride = STEERING_DEGREES_PER_SECOND * dt;
    if (right || up) this.swing({ right: right * stride, up: up * stride });

    const goal = this.goal();
    for (const axis of ['right', 'up', 'roll'] as const) {
      const gap = (goal[axis] - this.degrees[axis]) * Math.exp(-dt / FOLLOW_SECONDS);
      this.degrees[axis] = goal[axis] - (Math.abs(gap) < ARRIVED ? 0 : gap);
    }
    return this.poseAt(t);
  }

  private goal(): ArmPose {
    return { ...this.aim.getState(), roll: this.dials.getState().roll };
  }

  private poseAt(t: number): ArmPose {
    const { tremor } = this.dials.getState();
    const shake = this.shake(t);
    return {
      right: (this.degrees.right + tremor * shake.right) * RADIANS_PER_DEGREE,
      up: (this.degrees.up + tremor * shake.up) * RADIANS_PER_DEGREE,
      roll: this.degrees.roll * RADIANS_PER_DEGREE,
    };
  }
}
