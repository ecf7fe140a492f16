import { expect, test } from './support/fixtures';

const DIRECTIONS = [
  [0, -1],
  [1, -1],
  [1, 0],
  [1, 1],
  [0, 1],
  [-1, 1],
  [-1, 0],
  [-1, -1],
];

// Each test is one user's job, from a fresh install and by touch only, as on a watch without keys or a crown.
test.beforeEach(async ({ open, app, touch, computer }) => {
  await open('small', 'fresh');
  await touch.tap(app.button('Make discoverable'));
  await computer.pair();
  await touch.tap(app.button('Accept'));
  await expect(app.mode('air')).toBeVisible();
});

test('a presenter gives a slide presentation', async ({ app, touch, controlScreen, arm, computer }) => {
  const pauseSwitch = app.getByRole('switch', { name: 'Pause' });
  await controlScreen.selectTool('Slides');

  await test.step('point at the slide', async () => {
    await arm.rest();
    expect((await arm.swing({ right: -8 })).x).toBeLessThan(-100);
  });
  await test.step('go forward and back', async () => {
    await touch.tap(app.button('Next'));
    await expect(computer.slide).toHaveText('2 of 6');
    await touch.tap(app.button('Previous'));
    await expect(computer.slide).toHaveText('1 of 6');
  });
  await test.step('pause the pointer', async () => {
    await touch.tap(pauseSwitch);
    expect(await arm.swing({ right: 8 })).toEqual({ x: 0, y: 0 });
  });
  await test.step('continue after a reconnection', async () => {
    await computer.switchBluetooth(false);
    await expect(app.button('Disconnected – Reconnect')).toBeVisible();
    await computer.switchBluetooth(true);
    await expect(pauseSwitch).toBeChecked({ timeout: 20_000 });
    await touch.tap(app.button('Next'));
    await expect(computer.slide).toHaveText('2 of 6');
  });
});

test('a TV viewer browses and plays media', async ({ app, touch, controlScreen, arm, computer }) => {
  await arm.pointAt(computer.folder);
  await controlScreen.selectMenuItem('Touchpad');

  await test.step('scroll', async () => {
    await touch.swipe(await touch.at(0.5, 0.7), { y: -65 }, { fingers: 2 });
    await expect(computer.scrollbar).toHaveAttribute('aria-valuenow', '3');
  });
  await test.step('open an item', async () => {
    await touch.doubleTap(await touch.at());
    await expect(computer.folderWindow).toBeVisible();
  });
  await test.step('play and pause', async () => {
    await controlScreen.selectMenuItem('Media');
    await touch.tap(app.button('Play or pause'));
    await expect(computer.playback).toHaveText('Playing');
    await touch.tap(app.button('Play or pause'));
    await expect(computer.playback).toHaveText('Paused');
  });
  await test.step('change the volume', async () => {
    await touch.tap(app.button('Volume up'));
    await expect(computer.volume).toHaveText('55%');
  });
  await test.step('go back', async () => {
    await touch.tap(app.button('Back'));
    await expect(computer.folderWindow).toBeHidden();
  });
});

test('a gamer walks in eight directions with one continuous touch', async ({
  page,
  app,
  touch,
  controlScreen,
  computer,
  clock,
}) => {
  await controlScreen.selectMenuItem('Devices');
  await touch.tap(app.button('Settings'));
  await touch.tap(app.getByRole('switch', { name: 'Diagonal cursor keys' }));
  await touch.tap(app.button('Back'));
  await touch.tap(app.host());
  await controlScreen.selectMenuItem('Cursor Keys');

  async function measureDirection() {
    const start = await computer.walked();
    await clock.advance(100);
    await page.evaluate(() => new Promise(requestAnimationFrame));
    const end = await computer.walked();
    return [Math.sign(end.x - start.x), Math.sign(end.y - start.y)];
  }

  await touch.down(await touch.at(0.5, 0.1));
  for (const [x, y] of DIRECTIONS) {
    await touch.move(await touch.at(0.5 + 0.28 * x, 0.5 + 0.28 * y));
    await expect.poll(measureDirection).toEqual([x, y]);
  }
  await touch.up();
  await expect(computer.held).toHaveCount(0);
});

test('a typist dictates a search, corrects it and submits it', async ({ app, touch, controlScreen, device, computer }) => {
  await controlScreen.selectMenuItem('Keyboard');
  await touch.tap(app.button('Speak'));
  await device.say('what’s on tonight.');
  await touch.tap(app.button('Send'));
  await expect(computer.search).toHaveValue("what's on tonight.");
  await touch.tap(app.button('Backspace'));
  await expect(computer.search).toHaveValue("what's on tonight");
  await touch.tap(app.button('Enter'));
  await expect(computer.results).toContainText("what's on tonight");
});
