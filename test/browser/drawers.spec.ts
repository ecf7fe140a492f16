import { BUTTON } from '@wristwand/hid';

import { expect, test } from './support/fixtures';
import { boxOf } from './support/geometry';
import { getButtonSequence } from './support/reportSequences';

for (const screen of ['small', 'phone'] as const) {
  test.describe(`${screen} display`, () => {
    test.beforeEach(({ open }) => open(screen, 'air'));

    test('a drawer tracks the finger, and closes after a swipe below the threshold', async ({ app, touch, clock }) => {
      const title = app.getByText('Worn on');
      const { x, y } = await touch.at(0.2, 0.6);
      await clock.hold();
      await touch.down({ x, y });
      await touch.move({ x, y: y + 16 });
      await expect(title).toBeVisible();
      const initialBox = await boxOf(title);
      await touch.move({ x, y: y + 28 });
      await expect.poll(async () => (await boxOf(title)).y).toBeGreaterThan(initialBox.y + 5);
      await touch.up();
      await expect(title).toBeHidden();
    });

    for (const [edge, label, y] of [
      ['top', 'Right wrist', -70],
      ['bottom', 'Middle click', 70],
    ] as const) {
      test(`swipes open and close the ${edge} drawer without clicking`, async ({
        app,
        touch,
        controlScreen,
        captureReports,
      }) => {
        const reports = await captureReports(async () => {
          await controlScreen.openDrawer(edge);
          await touch.swipe(app.getByLabel(label), { y });
          await expect(app.getByLabel(label)).toBeHidden();
        });
        expect(reports).toEqual([]);
      });
    }
  });
}

test.describe('round display', () => {
  test.beforeEach(({ open }) => open('round', 'air'));

  test('a downward swipe from the mode chip opens the top drawer, not the menu', async ({ app, touch }) => {
    await touch.swipe(app.mode('air'), { y: 60 });
    await expect(app.getByRole('radio', { name: 'Left wrist' })).toBeChecked();
  });

  test('the wear mode is saved immediately', async ({ page, app, touch, controlScreen }) => {
    await controlScreen.openDrawer('top');
    await touch.tap(app.getByRole('radio', { name: 'Hand' }));
    await expect(app.getByText('Worn on')).toBeHidden();
    await page.reload();
    await controlScreen.openDrawer('top');
    await expect(app.getByRole('radio', { name: 'Hand' })).toBeChecked();
  });

  test('the pointer does not move while a drawer is open', async ({ controlScreen, arm }) => {
    await controlScreen.openDrawer('bottom');
    expect(await arm.swing({ right: 5 })).toEqual({ x: 0, y: 0 });
  });

  test('Middle click sends one middle click', async ({ controlScreen, captureReports }) => {
    const reports = await captureReports(() => controlScreen.selectTool('Middle click'));
    expect(getButtonSequence(reports)).toEqual([BUTTON.middle, 0]);
  });

  test('a double tap on a tool does not click the button underneath', async ({
    app,
    touch,
    controlScreen,
    captureReports,
  }) => {
    await controlScreen.openDrawer('bottom');
    const reports = await captureReports(() => touch.doubleTap(app.button('Middle click')));
    expect(getButtonSequence(reports)).toEqual([BUTTON.middle, 0]);
  });

  test('a tap on the badge releases Hold', async ({ app, touch, controlScreen, computer }) => {
    await controlScreen.selectTool('Hold');
    await expect(computer.held).toHaveCount(1);
    await touch.tap(app.button('Holding'));
    await expect(computer.held).toHaveCount(0);
  });

  test('a mode change releases Hold', async ({ controlScreen, device, computer }) => {
    await controlScreen.selectTool('Hold');
    await device.press('stem1');
    expect(getButtonSequence(await computer.reports())).toEqual([BUTTON.left, 0]);
  });

  test('Dwell click clicks once, and only after a movement', async ({ controlScreen, arm, computer, clock }) => {
    await controlScreen.selectTool('Dwell click');
    await clock.advance(3000);
    expect(getButtonSequence(await computer.reports())).toEqual([]);
    await arm.swing({ right: 6 });
    await clock.advance(4000);
    expect(getButtonSequence(await computer.reports())).toEqual([BUTTON.left, 0]);
  });

  test('Dwell click is off after a restart', async ({ page, app, controlScreen }) => {
    await controlScreen.selectTool('Dwell click');
    await page.reload();
    await controlScreen.openDrawer('bottom');
    await expect(app.getByRole('switch', { name: 'Dwell click' })).not.toBeChecked();
  });
});
