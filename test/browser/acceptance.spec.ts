import { totalMovement } from '../support/readReports';
import { PIXELS_PER_DEGREE } from './support/arm';
import { expect, test } from './support/fixtures';

/** A movement of the pointer, to within five pixels. */
function pointerWent({ right = 0, up = 0 }) {
  return { x: expect.closeTo(right * PIXELS_PER_DEGREE, -1), y: expect.closeTo(-up * PIXELS_PER_DEGREE, -1) };
}

test('check 1: with permissions denied, the gate offers Retry and Open Settings', async ({
  open,
  app,
  device,
  computer,
}) => {
  await open('round', 'fresh', { conditions: ['permissionsDenied'] });
  await expect(app.getByText('Bluetooth permission needed')).toBeVisible();
  await app.button('Open Settings').click();
  await app.button('Retry').click();
  await expect(app.getByText('Bluetooth permission needed')).toBeVisible();
  await expect(computer.bluetooth).toHaveText('No devices');

  await device.set('permissionsDenied', false);
  await app.button('Retry').click();
  await expect(app.button('Make discoverable')).toBeVisible();
});

test('check 2: with no bonded hosts, the device list says what to do', async ({ open, app, computer }) => {
  await open('round', 'fresh');
  await expect(
    app.getByText("No devices yet. Tap Make discoverable, then pair from your computer's Bluetooth settings."),
  ).toBeVisible();
  await expect(computer.bluetooth).toHaveText('No devices');
});

test('check 3: pairing gives the laptop a mouse, opens Air Mouse and lists the host', async ({
  open,
  app,
  touch,
  device,
  computer,
}) => {
  await open('round', 'fresh');
  await touch.tap(app.button('Make discoverable'));
  await computer.pair();
  await expect(computer.bluetooth).toHaveText('My watch: passkey 482913');
  await expect(app.getByText(/482\s?913/)).toBeVisible();
  await touch.tap(app.button('Accept'));

  await expect(app.mode('air')).toBeVisible();
  await expect(computer.bluetooth).toHaveText('My watch: mouse connected');
  await device.press('back');
  await expect(app.host('Work laptop')).toBeVisible();
});

test('check 4: right is right on either wrist, and the other wrist inverts the vertical', async ({
  open,
  app,
  touch,
  arm,
}) => {
  await open('round', 'air');
  await arm.wear('rightWrist');

  for (const [setting, vertical] of [
    ['Right wrist', 1],
    ['Left wrist', -1],
  ] as const) {
    await touch.swipe(await touch.at(0.25, 0.35), { y: 100 });
    await touch.tap(app.getByRole('radio', { name: setting }));
    await expect(app.getByRole('radio', { name: setting })).toBeHidden();
    await arm.rest();

    expect(await arm.swing({ right: 8 })).toEqual(pointerWent({ right: 8 }));
    expect(await arm.swing({ up: 5 })).toEqual(pointerWent({ up: 5 * vertical }));
    expect(await arm.swing({ up: -5 })).toEqual(pointerWent({ up: -5 * vertical }));
  }
});

test('check 5: with Stabilise on, a watch on a table doesn’t drift in 5 s', async ({
  page,
  open,
  app,
  arm,
  clock,
  computer,
}) => {
  await open('round', 'air');
  await app.switchOn('Stabilise');
  await clock.hold();
  const before = await computer.pointer();

  // A real gyroscope at rest has a bias and noise. Untreated, these would carry the pointer about 100 pixels.
  const rows = Array.from({ length: 500 }, (_, index) => {
    const [gx, gy, gz] = [0.008, -0.012, 0.016].map((bias, axis) => bias + 0.004 * Math.sin(index * index + axis));
    return `${index / 100},${gx},${gy},${gz},0,0,9.81`;
  });
  await arm.play('table.csv', ['t,gx,gy,gz,ax,ay,az', ...rows].join('\n'));
  await expect(page.getByRole('button', { name: 'Stop table.csv' })).toBeVisible();
  await clock.advance(5000);

  expect(await computer.pointer()).toEqual(before);
  expect((await arm.swing({ right: 8 })).x).toBeGreaterThan(100);
});

test('check 6: one detent of the crown scrolls the page one step', async ({ open, device, clock, computer }) => {
  await open('round', 'air');
  await device.turnCrown(1);
  await clock.advance(500);
  await expect(computer.scrollbar).toHaveAttribute('aria-valuenow', '1');
  expect(totalMovement(await computer.reports())).toEqual({ x: 0, y: 0, wheel: -1 });
});

test('check 7: a two-finger tap opens a context menu, and a palm returns to Air Mouse', async ({
  open,
  app,
  touch,
  device,
  computer,
}) => {
  await open('round', 'touchpad');
  await touch.tap(await touch.at(), { fingers: 2 });
  await expect(computer.contextMenu).toBeVisible();
  await device.palm();
  await expect(app.mode('air')).toBeVisible();
  await expect(computer.held).toHaveCount(0);
});

test('check 8: the right edge turns the slide, and a long press returns to Air Mouse', async ({
  open,
  app,
  touch,
  computer,
}) => {
  await open('round', 'keys');
  await touch.tap(await touch.at(0.9, 0.5));
  await expect(computer.slide).toHaveText('2 of 6');
  await touch.tap(await touch.at(), { ms: 800 });
  await expect(app.mode('air')).toBeVisible();
  await expect(computer.lastInput).toHaveText('Right');
});

test('check 9: a corner sends nothing until diagonals are on, and then holds two arrows', async ({
  open,
  app,
  touch,
  device,
  clock,
  computer,
}) => {
  await open('round', 'keys');
  const corner = await touch.at(0.78, 0.22);
  await clock.advance(500);
  const before = await computer.reports();
  await touch.tap(corner, { ms: 300 });
  await clock.advance(500);
  expect(await computer.reports()).toEqual(before);

  await device.press('back');
  await app.switchOn('Diagonal cursor keys');
  await device.press('stem2');
  await device.press('stem2');
  await expect(app.mode('keys')).toBeVisible();
  await touch.down(corner);
  await expect(computer.held).toHaveCount(2);
  expect((await computer.held.allTextContents()).sort()).toEqual(['Right', 'Up']);
  await touch.up();
  await expect(computer.held).toHaveCount(0);
});

test('check 10: "hello é" arrives as "hello ", with one character skipped', async ({ open, app, touch, computer }) => {
  await open('round', 'keyboard');
  await touch.tap(app.button('Type'));
  await app.getByRole('textbox').fill('hello é');
  await app.getByRole('textbox').blur();
  await expect(app.getByText('Will be skipped')).toBeVisible();
  await touch.tap(app.button('Send'));
  await expect(app.getByText('1 character skipped')).toBeVisible();
  await expect(computer.search).toHaveValue('hello ');
});

test('check 11: minimising disconnects, unless Stay connected is on', async ({ open, app, arm, device, computer }) => {
  await open('round', 'air');
  await device.minimise();
  await expect(computer.bluetooth).toHaveText('My watch: mouse disconnected');
  expect(await arm.swing({ right: 8 })).toEqual({ x: 0, y: 0 });

  await device.reopen();
  await app.host().click();
  await expect(app.mode('air')).toBeVisible();
  await app.switchOn('Stay connected when minimised');
  await device.minimise();
  await expect(device.notification).toBeVisible();
  await arm.rest();
  expect(await arm.swing({ right: 8 })).toEqual(pointerWent({ right: 8 }));
  await expect(computer.bluetooth).toHaveText('My watch: mouse connected');
});

test('check 12: a lost host brings the banner, three attempts, then the device list', async ({
  open,
  app,
  clock,
  computer,
}) => {
  await open('round', 'air');
  await clock.hold();
  await computer.switchBluetooth(false);
  await clock.advance(0);
  await expect(computer.bluetooth).toHaveText('My watch: mouse disconnected');

  for (const attempt of [1, 2, 3]) {
    await expect(app.button('Disconnected – Reconnect')).toBeVisible();
    await clock.advance(1999);
    await expect(app.getByText(`Attempt ${attempt} of 3`)).toBeHidden();
    await clock.advance(1);
    await expect(app.getByText(`Attempt ${attempt} of 3`)).toBeVisible();
    await clock.advance(5000);
  }
  await expect(app.button('Make discoverable')).toBeVisible();
  await expect(app.button('Disconnected – Reconnect')).toBeHidden();
});
