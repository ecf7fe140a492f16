import { DISPLAYS } from '../../dev/preview/rig/displays';
import { busiestSecond, totalMovement } from '../support/readReports';
import { APP_FRAME } from './support/app';
import { PIXELS_PER_DEGREE } from './support/arm';
import { expect, test } from './support/fixtures';
import { boxOf, centreOf } from './support/geometry';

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

test('a recording moves the pointer, and a malformed one names its line', async ({
  page,
  open,
  arm,
  clock,
  device,
  computer,
}) => {
  await open('round', 'air');
  await arm.play('broken.csv', 't,gx,gy,gz\n0,0,0,0\n0.01,0,fast,0');
  await expect(page.getByRole('alert')).toContainText('broken.csv: line 3');

  await clock.hold();
  const from = await computer.pointer();
  // A second's rest, then a fifth of a radian to the right.
  const rows = Array.from({ length: 200 }, (_, index) => `${index / 100},0,0,${index < 100 ? 0 : -0.2},0,0,9.81`);
  const csv = ['t,gx,gy,gz,ax,ay,az', ...rows].join('\n');
  await arm.play('swing.csv', csv);
  await expect(page.getByRole('button', { name: 'Stop swing.csv' })).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await clock.advance(2500);
  await expect(page.getByRole('button', { name: 'Stop swing.csv' })).toBeHidden();
  expect((await computer.pointer()).x - from.x).toBeCloseTo(200, -1);

  await device.press('stem2');
  await arm.play('swing.csv', csv);
  await expect(page.getByRole('alert')).toContainText('The sensors are off');
});

test('with Shift the mouse is two fingers, and without it one', async ({ page, open, clock, computer }) => {
  await open('round', 'touchpad');
  await clock.hold();
  const { x, y } = centreOf(await boxOf(page.locator(APP_FRAME)));
  await page.keyboard.down('Shift');
  await page.mouse.move(x, y + 45);
  await page.mouse.down();
  await page.mouse.move(x, y - 45, { steps: 9 });
  await page.mouse.up();
  await clock.advance(500);
  await expect(computer.scrollbar).toHaveAttribute('aria-valuenow', '3');

  await page.mouse.click(x, y);
  await clock.advance(500);
  await expect(computer.contextMenu).toBeVisible();

  await page.keyboard.up('Shift');
  await page.mouse.click(x, y);
  await clock.advance(500);
  await expect(computer.contextMenu).toBeHidden();

  await page.getByRole('button', { name: 'Two fingers' }).click();
  await page.mouse.click(x, y);
  await clock.advance(500);
  await expect(computer.contextMenu).toBeVisible();
});

test('the keyboard swings the arm while the mouse holds Left, which drags the folder', async ({
  page,
  open,
  app,
  arm,
  clock,
  computer,
}) => {
  await open('round', 'air');
  await clock.hold();
  await arm.rest();
  await arm.pointAt(computer.folder);
  const from = await boxOf(computer.folder);

  await app.button('Left').hover();
  await page.mouse.down();
  await clock.advance(300);
  await page.keyboard.down('d');
  await clock.advance(500);
  await page.keyboard.up('d');
  await arm.rest();
  await page.mouse.up();
  await arm.rest();
  expect((await boxOf(computer.folder)).x - from.x).toBeCloseTo(8 * PIXELS_PER_DEGREE, -1);

  await app.button('Left').dblclick();
  await arm.rest();
  await expect(computer.folderWindow).toBeVisible();
});

test('the wheel turns the crown, and the mouse drags a list without tapping it', async ({
  page,
  open,
  app,
  device,
  computer,
}) => {
  await open('round', 'air');
  const { x, y } = centreOf(await boxOf(page.locator(APP_FRAME)));
  await page.mouse.move(x, y);
  await page.mouse.wheel(0, 100);
  await expect(computer.scrollbar).toHaveAttribute('aria-valuenow', '1');

  await device.press('back');
  await app.button('Settings').click();
  const row = app.getByRole('switch', { name: 'Stabilise' });
  await row.hover();
  const from = centreOf(await boxOf(row));
  await page.mouse.down();
  await page.mouse.move(from.x, from.y - 50, { steps: 5 });
  await page.mouse.up();
  expect(centreOf(await boxOf(row)).y).toBeCloseTo(from.y - 50, -1);
  await expect(row).not.toBeChecked();
});

test('dictated words come one at a time, and Caps Lock reaches the watch', async ({
  open,
  app,
  clock,
  device,
  computer,
}) => {
  await open('round', 'keyboard');
  await clock.hold();
  await app.button('Speak').click();
  await device.say('night train times');
  await expect(app.getByText('night', { exact: true })).toBeVisible();
  await clock.advance(250);
  await expect(app.getByText('night train', { exact: true })).toBeVisible();
  await clock.resume();
  await app.button('Send').click();
  await expect(computer.search).toHaveValue('night train times');

  await computer.capsLock.click();
  await expect(app.getByText('Caps Lock is on')).toBeVisible();
});

test('the system’s prompt confirms a pairing, and its notification disconnects', async ({ open, app, device, computer }) => {
  await open('round', 'fresh', { conditions: ['systemPairing'] });
  await app.button('Make discoverable').click();
  await computer.pair();
  await device.systemPrompt.getByRole('button', { name: 'Confirm' }).click();
  await expect(app.mode('air')).toBeVisible();

  await app.switchOn('Stay connected when minimised');
  await device.minimise();
  await device.notification.getByRole('button', { name: 'Disconnect' }).click();
  await expect(computer.bluetooth).toHaveText('My watch: mouse disconnected');
  await expect(device.notification).toBeHidden();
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
