import { expect, test } from './support/fixtures';
import { getMediaSequence } from './support/reportSequences';

const EXPECTED_USAGES = {
  'Play or pause': 0xcd,
  Previous: 0xb6,
  Next: 0xb5,
  'Volume up': 0xe9,
  'Volume down': 0xea,
  Mute: 0xe2,
  Back: 0x224,
  Home: 0x223,
};

for (const screen of ['small', 'square', 'phone'] as const) {
  test(`each button sends only its consumer usage on the ${screen} display`, async ({
    open,
    app,
    touch,
    controlScreen,
    captureReports,
  }) => {
    await open(screen, 'touchpad');
    await controlScreen.selectMenuItem('Media');
    for (const [name, usage] of Object.entries(EXPECTED_USAGES)) {
      const reports = await captureReports(() => touch.tap(app.button(name)));
      expect(getMediaSequence(reports)).toEqual([usage, 0]);
      expect(reports).toHaveLength(2);
    }
  });
}

test('the crown changes the volume', async ({ open, controlScreen, device, computer }) => {
  await open('round', 'air');
  await controlScreen.selectMenuItem('Media');
  await device.turnCrown(-1);
  await expect(computer.volume).toHaveText('45%');
});

test('Close returns to the current mode', async ({ open, app, touch, controlScreen }) => {
  await open('round', 'touchpad');
  await controlScreen.selectMenuItem('Media');
  await touch.tap(app.button('Close'));
  await expect(app.mode('touchpad')).toBeVisible();
});
