import { KEY } from '@wristwand/hid';

import { expect, test } from './support/fixtures';
import { getKeySequence } from './support/reportSequences';

/** `x` and `y` are fractions of the display size. */
const EDGE_ZONES = [
  { x: 0.1, y: 0.5, key: KEY.left },
  { x: 0.5, y: 0.1, key: KEY.up },
  { x: 0.9, y: 0.5, key: KEY.right },
  { x: 0.5, y: 0.9, key: KEY.down },
];

const CENTRE_SWIPES = [
  { offset: { y: -80 }, name: 'Escape', key: KEY.escape },
  { offset: { x: -80 }, name: 'Backspace', key: KEY.backspace },
  { offset: { y: 80 }, name: 'Space', key: KEY.space },
  { offset: { x: 80 }, name: 'Tab', key: KEY.tab },
];

for (const screen of ['small', 'square', 'phone'] as const) {
  test.describe(`${screen} display`, () => {
    let centre;
    test.beforeEach(async ({ open, touch }) => {
      await open(screen, 'keys');
      centre = await touch.at();
    });

    test('check 8: each edge zone sends its arrow key', async ({ touch, captureReports }) => {
      for (const { x, y, key } of EDGE_ZONES) {
        const point = await touch.at(x, y);
        expect(getKeySequence(await captureReports(() => touch.tap(point)))).toEqual([[key], []]);
      }
    });

    test('a touch that starts on an edge changes key by zone, and sends none in the centre', async ({
      touch,
      captureReports,
    }) => {
      const bottom = await touch.at(0.5, 0.9);
      const reports = await captureReports(() => touch.swipe(bottom, { y: 2 * (centre.y - bottom.y) }));
      expect(getKeySequence(reports)).toEqual([[KEY.down], [], [KEY.up], []]);
    });

    test('a double tap in the centre sends Enter', async ({ touch, captureReports }) => {
      expect(getKeySequence(await captureReports(() => touch.doubleTap(centre)))).toEqual([[KEY.enter], []]);
    });

    test('each swipe from the centre sends and names only its own key', async ({ app, touch, captureReports }) => {
      for (const { offset, name, key } of CENTRE_SWIPES) {
        expect(getKeySequence(await captureReports(() => touch.swipe(centre, offset)))).toEqual([[key], []]);
        await expect(app.getByText(name, { exact: true })).toBeAttached();
      }
    });

    test('check 8: an 800 ms press in the centre only returns to Air Mouse', async ({ app, touch, captureReports }) => {
      expect(await captureReports(() => touch.tap(centre, { ms: 800 }))).toEqual([]);
      await expect(app.getByRole('switch', { name: 'Pause' })).not.toBeChecked();
    });

    test('check 9: a corner sends two arrow keys only with diagonals on', async ({
      app,
      touch,
      controlScreen,
      device,
      clock,
      captureReports,
    }) => {
      const corner = await touch.at(0.78, 0.22);
      expect(await captureReports(() => touch.tap(corner))).toEqual([]);

      await clock.resume();
      await device.press('back');
      await app.switchOn('Diagonal cursor keys');
      await controlScreen.selectMenuItem('Cursor Keys');
      expect(getKeySequence(await captureReports(() => touch.tap(corner)))).toEqual([[KEY.up, KEY.right], []]);
    });
  });
}

test('the crown changes the volume', async ({ open, device, computer }) => {
  await open('round', 'keys');
  await device.turnCrown(2);
  await expect(computer.volume).toHaveText('60%');
});

test('on a phone, the mode chip opens the mode menu without sending a key', async ({ open, app, touch, captureReports }) => {
  await open('phone', 'keys');
  expect(await captureReports(() => touch.tap(app.button(/^Mode menu/)))).toEqual([]);
  await expect(app.button('Media')).toBeVisible();
});
