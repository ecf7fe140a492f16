import { DISPLAYS } from '../../dev/preview/rig/displays';
import { busiestSecond, totalMovement } from '../support/readReports';
import { APP_FRAME } from './support/app';
import { PIXELS_PER_DEGREE } from './support/arm';
import { expect, test } from './support/fixtures';
import { boxOf } from './support/geometry';

test('a newcomer who follows the guide has the pointer moving at the fourth click', async ({
  page,
  open,
  app,
  arm,
  computer,
}) => {
  const guide = page.getByRole('status', { name: 'Next step' });
  await open();
  await expect(guide).toContainText('Tap Make discoverable');
  await expect(app.button('Make discoverable')).toBeInViewport({ ratio: 0.5 });
  await app.button('Make discoverable').click();
  await expect(guide).toContainText('Click Pair');
  await computer.pair();
  await expect(guide).toContainText('tap Accept');
  await app.button('Accept').click();
  await expect(guide).toContainText('Drag the arm');
  expect((await arm.swing({ right: 10 })).x).toBeGreaterThan(50);
  await expect(guide).toContainText('tap Left to click');
  await expect(page.getByRole('log')).toContainText('move');
});

test('the bond and the settings survive a reload, and Reset erases them', async ({ page, open, app, computer }) => {
  await open('round', 'fresh');
  await app.button('Make discoverable').click();
  await computer.pair();
  await app.button('Accept').click();
  await expect(app.mode('air')).toBeVisible();
  await app.switchOn('Stabilise');

  await page.reload();
  await expect(app.host()).toContainText('Just now');
  await app.button('Settings').click();
  await expect(app.getByRole('switch', { name: 'Stabilise' })).toBeChecked();

  await page.getByRole('button', { name: 'Reset' }).click();
  await expect(app.getByText('No devices yet')).toBeVisible();
  await app.button('Settings').click();
  await expect(app.getByRole('switch', { name: 'Stabilise' })).not.toBeChecked();
});

for (const [screen, mode] of [
  ['round', 'air'],
  ['small', 'touchpad'],
  ['square', 'keys'],
  ['phone', 'keyboard'],
] as const) {
  test(`?screen=${screen}&start=${mode} opens connected at true size, all in sight`, async ({ page, app, computer }) => {
    await page.goto(`/?screen=${screen}&start=${mode}`);
    await app.mode(mode).waitFor();
    await expect(computer.bluetooth).toContainText('mouse connected');
    expect(DISPLAYS[screen]).toMatchObject(
      await app.locator('body').evaluate(() => ({ width: innerWidth, height: innerHeight })),
    );
    for (const name of ['Device', 'Computer', 'Arm']) {
      await expect(page.getByRole('region', { name })).toBeInViewport({ ratio: 0.999 });
    }
    await expect(page.locator(APP_FRAME)).toBeInViewport({ ratio: 0.999 });

    await page.setViewportSize({ width: 360, height: 740 });
    await expect.poll(() => page.evaluate(() => document.documentElement.scrollWidth)).toBe(360);
  });
}

test('another display comes up in the same mode', async ({ page, open, app, computer }) => {
  await open('round', 'touchpad');
  await page.getByRole('radio', { name: 'Phone' }).check();
  await expect(computer.bluetooth).toHaveText('My phone: mouse connected');
  await expect(app.mode('touchpad')).toBeVisible();
  await expect(page).toHaveURL('/?screen=phone&start=touchpad');
});

test('a condition goes into the address, outlasts a restart, and leaves when the app ends it', async ({
  page,
  open,
  app,
  device,
}) => {
  await open();
  await device.set('bluetoothOff', true);
  await expect(page).toHaveURL('/?with=bluetoothOff');
  await device.restart();
  await app.button('Turn on Bluetooth').click();
  await expect(app.button('Make discoverable')).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('enabling a condition that is read only at startup restarts the app', async ({ open, app, device }) => {
  await open('round', 'air');
  await device.set('unsupported', true);
  await expect(app.getByText("This watch can't act as a Bluetooth mouse.")).toBeVisible();
});

test('text can be made 30% larger', async ({ open, app, device }) => {
  await open('round', 'air');
  const height = async () => (await boxOf(app.getByText('Left', { exact: true }))).height;
  const usual = await height();
  await device.set('largeText', true);
  expect((await height()) / usual).toBeCloseTo(1.3, 1);
});

test('the transcript holds the descriptor and every count that the pointer moved', async ({ page, open, arm, computer }) => {
  await open('round', 'air');
  await arm.rest();
  const moved = await arm.swing({ right: 12, up: 4 });
  expect(await page.evaluate(() => window.preview.transcript())).toMatch(
    /^descriptor 05010902[0-9a-f]+\n(report [123] [0-9a-f]+ # t=\d+\.\d{4}\n)+$/,
  );
  const reports = await computer.reports();
  const { x, y } = totalMovement(reports);
  expect(moved).toEqual({ x: expect.closeTo(0.4 * x, 1), y: expect.closeTo(0.4 * y, 1) });
  expect(moved.x).toBeCloseTo(12 * PIXELS_PER_DEGREE, -1);
  expect(busiestSecond(reports)).toBeLessThanOrEqual(100);
});

test('a held clock stops the countdown, and two minutes pass at once', async ({ open, app, clock }) => {
  await open();
  await clock.hold();
  await app.button('Make discoverable').click();
  await expect(app.getByText('2:00')).toBeVisible();
  await clock.advance(119_000);
  await expect(app.getByText('0:01')).toBeVisible();
  await clock.advance(1000);
  await expect(app.button('Try again')).toBeVisible();
});

test('the touch fixture has a resolution of 1 ms', async ({ open, touch, clock, computer }) => {
  await open('round', 'touchpad');
  const centre = await touch.at();
  await touch.tap(centre, { ms: 200 });
  await clock.advance(500);
  await expect(computer.lastInput).toBeEmpty();

  await touch.tap(centre, { ms: 199 });
  await clock.advance(500);
  await expect(computer.lastInput).toHaveText('Left click');
});
