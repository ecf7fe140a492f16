import { expect, test } from './support/fixtures';

/** Counts the executed animation frame and timer callbacks of each window in `window.callbackCount`. */
function installCallbackCounter() {
  window.callbackCount = 0;
  for (const name of ['requestAnimationFrame', 'setTimeout', 'setInterval']) {
    const scheduleCallback = window[name];
    window[name] = (callback, ...options) =>
      scheduleCallback(
        (...parameters) => {
          window.callbackCount += 1;
          callback(...parameters);
        },
        ...options,
      );
  }
}

for (const mode of ['air', 'touchpad', 'keys', 'keyboard'] as const) {
  test(`the idle app runs no timers or animations and sends no reports in ${mode} mode`, async ({
    page,
    open,
    app,
    computer,
    clock,
  }) => {
    await page.addInitScript(installCallbackCounter);
    await open('round', mode);

    const getCallbackCount = () => app.locator('body').evaluate(() => window.callbackCount);
    async function countCallbacksInOneSecond() {
      const initialCount = await getCallbackCount();
      await page.waitForTimeout(1000);
      return (await getCallbackCount()) - initialCount;
    }

    await expect.poll(countCallbacksInOneSecond, { timeout: 20_000 }).toBe(0);
    await clock.advance(10_000);
    expect(await computer.reports()).toEqual([]);
  });
}
