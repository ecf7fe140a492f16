import { BUTTON } from '@wristwand/hid';

import { totalMovement } from '../support/readReports';
import { expect, test } from './support/fixtures';
import { getButtonSequence } from './support/reportSequences';

const LEFT_CLICK = [BUTTON.left, 0];

function expectMouseInput(reports, { x = 0, y = 0, wheel = 0, buttons = [] }) {
  const total = totalMovement(reports);
  // Chromium rounds touch coordinates, so a movement can differ by one count on each axis.
  const tolerance = x === 0 && y === 0 ? 0 : Math.SQRT2;
  expect(Math.hypot(total.x - x, total.y - y), `movement was (${total.x}, ${total.y})`).toBeLessThanOrEqual(tolerance);
  expect(total.wheel).toBe(wheel);
  expect(getButtonSequence(reports)).toEqual(buttons);
}

async function startDrag(touch, clock) {
  const { x, y } = await touch.at();
  await touch.down({ x, y });
  await clock.advance(500);
  await touch.move({ x: x + 40, y });
}

for (const screen of ['small', 'square', 'phone'] as const) {
  test.describe(`${screen} display`, () => {
    let centre;
    test.beforeEach(async ({ open, touch }) => {
      await open(screen, 'touchpad');
      centre = await touch.at();
    });

    test('a swipe from the centre, the rim or the mode chip moves by 1.5 counts per dp', async ({
      app,
      touch,
      captureReports,
    }) => {
      for (const origin of [centre, { x: 2, y: centre.y }, app.mode('touchpad')]) {
        expectMouseInput(await captureReports(() => touch.swipe(origin, { x: 40, y: 20 })), { x: 60, y: 30 });
      }
    });

    test('a tap with 6 dp of movement clicks without moving the pointer', async ({ touch, captureReports }) => {
      expectMouseInput(await captureReports(() => touch.swipe(centre, { x: 6 })), { buttons: LEFT_CLICK });
    });

    test('a double tap double-clicks', async ({ touch, captureReports }) => {
      expectMouseInput(await captureReports(() => touch.doubleTap(centre)), { buttons: [...LEFT_CLICK, ...LEFT_CLICK] });
    });

    test('movement after a 500 ms hold drags until the touch ends or is cancelled', async ({
      touch,
      clock,
      captureReports,
    }) => {
      for (const endTouch of [() => touch.up(), () => touch.cancel()]) {
        const reports = await captureReports(async () => {
          await startDrag(touch, clock);
          await endTouch();
        });
        expectMouseInput(reports, { x: 60, buttons: LEFT_CLICK });
      }
    });

    test('a two-finger swipe sends one wheel step per 20 dp', async ({ touch, captureReports }) => {
      expectMouseInput(await captureReports(() => touch.swipe(centre, { y: -45 }, { fingers: 2 })), { wheel: -2 });
    });

    test('check 7: a two-finger tap with staggered contacts right-clicks', async ({ touch, clock, captureReports }) => {
      const reports = await captureReports(async () => {
        await touch.down({ x: centre.x - 20, y: centre.y }, 0);
        await clock.advance(50);
        await touch.down({ x: centre.x + 20, y: centre.y }, 1);
        await clock.advance(50);
        await touch.up(0);
        await clock.advance(50);
        await touch.up(1);
      });
      expectMouseInput(reports, { buttons: [BUTTON.right, 0] });
    });

    test('check 7: a palm during a drag releases the button and returns to Air Mouse', async ({
      app,
      touch,
      clock,
      device,
      captureReports,
    }) => {
      const reports = await captureReports(async () => {
        await startDrag(touch, clock);
        await device.palm();
      });
      expectMouseInput(reports, { x: 60, buttons: LEFT_CLICK });
      await expect(app.mode('air')).toBeVisible();
    });
  });
}
