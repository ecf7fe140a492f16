import type { Locator, Page } from '@playwright/test';

import { PIXELS_PER_COUNT } from '../../../dev/computer/desktop/Mouse';
import { DEGREES_PER_DRAGGED_PIXEL, type Aim, type ArmDials } from '../../../dev/preview/rig/Arm';
import type { ComputerOnPage } from './computer';
import { boxOf, centreOf, type Point } from './geometry';
import type { TestClock } from './TestClock';

/** 25 counts for each rad/s of a 10 ms sample, at the computer's pointer speed. */
export const PIXELS_PER_DEGREE = ((2500 * Math.PI) / 180) * PIXELS_PER_COUNT;

const STRIDE = { degrees: 4, ms: 80 };
const SETTLING_MS = 600;

/** The modelled arm, worked through the page's controls. */
export function armOn(page: Page, clock: TestClock, computer: ComputerOnPage) {
  /** Swings by so many degrees and lets the arm come to rest. Returns how many pixels the pointer went. */
  async function swing({ right = 0, up = 0 }: Partial<Aim>): Promise<Point> {
    const from = await computer.pointer();
    const grip = centreOf(await boxOf(page.getByLabel('Swing the arm')));
    const strides = Math.ceil(Math.hypot(right, up) / STRIDE.degrees);
    await page.mouse.move(grip.x, grip.y);
    await page.mouse.down();
    await clock.holding(async () => {
      for (let stride = 1; stride <= strides; stride += 1) {
        const pixels = stride / strides / DEGREES_PER_DRAGGED_PIXEL;
        await page.mouse.move(grip.x + right * pixels, grip.y - up * pixels);
        await clock.advance(STRIDE.ms);
      }
      await page.mouse.up();
      await clock.advance(SETTLING_MS);
    });
    const to = await computer.pointer();
    return { x: to.x - from.x, y: to.y - from.y };
  }

  return {
    swing,
    /** The app ignores the jolt of a touch or a change of screen, so a measured swing waits for this first. */
    rest: () => clock.advance(SETTLING_MS),

    /** Swings until the pointer is on the middle of something on the computer. */
    async pointAt(target: Locator) {
      const [from, to] = [await computer.pointer(), centreOf(await boxOf(target))];
      await swing({ right: (to.x - from.x) / PIXELS_PER_DEGREE, up: (from.y - to.y) / PIXELS_PER_DEGREE });
    },

    roll: (degrees: number) => page.getByLabel('Wrist roll').fill(String(degrees)),
    tremble: (degrees: number) => page.getByLabel('Tremor').fill(String(degrees)),
    /** Where the device really sits. */
    wear: (mount: ArmDials['mount']) => page.getByLabel('Sits on').selectOption(mount),
    play: (name: string, csv: string) =>
      page.getByLabel('Play a recording').setInputFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(csv) }),
  };
}
