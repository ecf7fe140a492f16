import { APP_FRAME } from './support/app';
import { PIXELS_PER_DEGREE } from './support/arm';
import { expect, test } from './support/fixtures';
import { boxOf, centreOf } from './support/geometry';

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
