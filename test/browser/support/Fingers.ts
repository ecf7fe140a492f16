import { expect, type CDPSession, type Locator } from '@playwright/test';

import { centreOf, type Point } from './geometry';
import type { TestClock } from './TestClock';

/** A point in the app's dp, or the middle of one of its elements. */
export type TouchTarget = Point | Locator;

type Stroke = { ms?: number; fingers?: 1 | 2 };

const TAP_MS = 60;
const SWIPE = { ms: 120, steps: 6 };
/** Between two fingertips, in dp. */
const SPREAD = 30;

/** Real touches, sent through the browser's own input path. */
export class Fingers {
  private readonly touching = new Map<number, Point>();

  constructor(
    private readonly cdp: CDPSession,
    private readonly iframe: Locator,
    private readonly clock: TestClock,
  ) {}

  /** The point at these fractions of the display's width and height. */
  async at(across = 0.5, down = 0.5): Promise<Point> {
    const { width, height } = await this.display();
    return { x: across * width, y: down * height };
  }

  async down(target: TouchTarget, id = 0) {
    this.touching.set(id, await this.resolvePoint(target));
    await this.send('touchStart', [...this.touching]);
  }

  async move(target: TouchTarget, id = 0) {
    this.touching.set(id, await this.resolvePoint(target));
    await this.send('touchMove', [...this.touching]);
  }

  /** Lifts one finger, or all of them. */
  async up(id?: number) {
    const lifted = [...this.touching].filter(([each]) => id === undefined || each === id);
    for (const [each] of lifted) this.touching.delete(each);
    await this.send('touchEnd', lifted);
  }

  async cancel() {
    this.touching.clear();
    await this.send('touchCancel', []);
  }

  /** Stays down for exactly `ms` of the app's time, so it is also a long press. */
  async tap(target: TouchTarget, { ms = TAP_MS, fingers = 1 }: Stroke = {}) {
    await this.stroke(target, fingers, () => this.clock.advance(ms));
  }

  async doubleTap(target: TouchTarget, { gapMs = 100 } = {}) {
    const point = await this.resolvePoint(target);
    await this.clock.holding(async () => {
      await this.tap(point);
      await this.clock.advance(gapMs);
      await this.tap(point);
    });
  }

  /** Moves by `x` and `y` dp, evenly over exactly `ms` of the app's time. */
  async swipe(target: TouchTarget, { x = 0, y = 0 }: Partial<Point>, { ms = SWIPE.ms, fingers = 1 }: Stroke = {}) {
    await this.stroke(target, fingers, async () => {
      const starts = [...this.touching];
      let elapsedMs = 0;
      for (let step = 1; step <= SWIPE.steps; step += 1) {
        const progress = step / SWIPE.steps;
        for (const [id, start] of starts) this.touching.set(id, { x: start.x + progress * x, y: start.y + progress * y });
        const stepMs = Math.round(progress * ms) - elapsedMs;
        elapsedMs += stepMs;
        await this.clock.advance(stepMs);
        await this.send('touchMove', [...this.touching]);
      }
    });
  }

  private async stroke(target: TouchTarget, fingers: number, whileDown: () => Promise<void>) {
    const { x, y } = await this.resolvePoint(target);
    await this.clock.holding(async () => {
      for (let id = 0; id < fingers; id += 1) await this.down({ x: x + (id - (fingers - 1) / 2) * SPREAD, y }, id);
      await whileDown();
      await this.up();
    });
  }

  private async resolvePoint(target: TouchTarget): Promise<Point> {
    if ('x' in target) return target;
    await expect(target).toBeEnabled();
    // This also waits for the element to stop moving. The middle of a list is the only part that a circle never cuts.
    await target.scrollIntoViewIfNeeded();
    const box = await target.evaluate((element) => {
      element.scrollIntoView({ block: 'center' });
      return element.getBoundingClientRect().toJSON();
    });
    return centreOf(box);
  }

  private display() {
    return this.iframe.evaluate((iframe) => {
      const { left, top, width } = iframe.getBoundingClientRect();
      return { left, top, scale: width / iframe.clientWidth, width: iframe.clientWidth, height: iframe.clientHeight };
    });
  }

  private async send(type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel', fingers: [number, Point][]) {
    const { left, top, scale } = await this.display();
    const touchPoints = fingers.map(([id, { x, y }]) => ({ id, x: left + x * scale, y: top + y * scale }));
    await this.cdp.send('Input.dispatchTouchEvent', { type, touchPoints });
    // The browser hands touches to the page with its next frame.
    await this.iframe.evaluate(() => new Promise(requestAnimationFrame));
  }
}
