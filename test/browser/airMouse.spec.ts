import { totalMovement } from '../support/readReports';
import { expect, test } from './support/fixtures';
import { boxOf } from './support/geometry';

const NO_MOVEMENT = { x: 0, y: 0 };

for (const screen of ['small', 'phone'] as const) {
  test.describe(`${screen} display`, () => {
    test.beforeEach(({ open }) => open(screen, 'air'));

    test('holding Left drags', async ({ app, touch, arm, computer, clock }) => {
      await arm.pointAt(computer.folder);
      const initialBox = await boxOf(computer.folder);
      await touch.down(app.button('Left'));
      await clock.advance(200);
      await arm.swing({ right: 8, up: 5 });
      await touch.up();
      expect((await boxOf(computer.folder)).x).toBeGreaterThan(initialBox.x + 100);
    });

    test('a double tap on Left double-clicks', async ({ app, touch, arm, computer }) => {
      await arm.pointAt(computer.folder);
      await touch.doubleTap(app.button('Left'));
      await expect(computer.folderWindow).toBeVisible();
    });

    test('a tap on Right opens the context menu', async ({ app, touch, computer }) => {
      await touch.tap(app.button('Right'));
      await expect(computer.contextMenu).toBeVisible();
    });

    test('a left swipe from a button selects the next mode without clicking', async ({ app, touch, captureReports }) => {
      expect(await captureReports(() => touch.swipe(app.button('Right'), { x: -60 }))).toEqual([]);
      await expect(app.mode('touchpad')).toBeVisible();
    });
  });
}

test.describe('round display', () => {
  test.beforeEach(({ open }) => open('round', 'air'));

  test('holding Pause stops the pointer until the finger lifts', async ({ app, touch, arm }) => {
    await touch.down(app.getByRole('switch', { name: 'Pause' }));
    expect(await arm.swing({ right: 6 })).toEqual(NO_MOVEMENT);
    await touch.up();
    await arm.rest();
    expect((await arm.swing({ right: 6 })).x).toBeGreaterThan(80);
  });

  test('a tap on Pause stops the pointer until the next tap', async ({ app, touch, arm }) => {
    const pauseSwitch = app.getByRole('switch', { name: 'Pause' });
    await touch.tap(pauseSwitch);
    expect(await arm.swing({ right: -6 })).toEqual(NO_MOVEMENT);
    await touch.tap(pauseSwitch);
    await arm.rest();
    expect((await arm.swing({ right: 6 })).x).toBeGreaterThan(80);
  });

  test('the crown still scrolls after a drawer, a mode change and a resume', async ({ controlScreen, device, computer }) => {
    await controlScreen.selectTool('Slides');
    await device.turnCrown(1);
    await controlScreen.selectMenuItem('Keyboard');
    await controlScreen.selectMenuItem('Air Mouse');
    await device.turnCrown(1);
    await device.screenOff();
    await device.wake();
    await device.turnCrown(1);
    await expect(computer.scrollbar).toHaveAttribute('aria-valuenow', '3');
  });

  test('a hardware key cycles through the four modes', async ({ app, device }) => {
    for (const expectedMode of ['touchpad', 'keys', 'keyboard', 'air'] as const) {
      await device.press('stem2');
      await expect(app.mode(expectedMode)).toBeVisible();
    }
  });
});

test('the scroll strip on a phone sends only wheel steps', async ({ open, app, touch, captureReports }) => {
  await open('phone', 'air');
  const reports = await captureReports(() => touch.swipe(app.getByLabel('Scroll'), { y: -65 }));
  expect(totalMovement(reports)).toEqual({ ...NO_MOVEMENT, wheel: -3 });
});

test('without a gyroscope, Air Mouse offers Touchpad', async ({ page, app, touch }) => {
  await page.goto('/?start=air&with=noGyroscope');
  await touch.tap(app.button('Touchpad'));
  await expect(app.mode('touchpad')).toBeVisible();
});
