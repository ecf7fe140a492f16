import { DISPLAYS } from '../../dev/preview/rig/displays';
import { expect, test } from './support/fixtures';

test.beforeEach(({ page }) => page.emulateMedia({ reducedMotion: 'reduce' }));

// Reanimated's development build always logs one warning when reduced motion is enabled.
test.afterEach(({ complaints }) => expect(complaints.shift()).toContain('Reduced motion setting is enabled'));

test('a drawer opens without intermediate frames', async ({ open, app, controlScreen }) => {
  await open('round', 'air');
  const drawer = app.getByText('Worn on').locator('..');
  await drawer.evaluate((element) => {
    window.bottomEdges = new Set();
    const observer = new MutationObserver(() => window.bottomEdges.add(element.getBoundingClientRect().bottom));
    observer.observe(element, { attributes: true });
  });

  await controlScreen.openDrawer('top');

  // Positions up to 60 dp are those of the swipe.
  const getAnimatedPositions = () => drawer.evaluate(() => [...window.bottomEdges].filter((bottom) => bottom > 61));
  await expect.poll(getAnimatedPositions).toEqual([DISPLAYS.round.height]);
});

test('a gesture hint is not hidden immediately', async ({ page, open, app, device }) => {
  await open('round', 'air');
  await device.press('stem2');
  await page.waitForTimeout(300);
  expect(await app.getByText('Tap to click').evaluate((hint) => hint.checkVisibility({ opacityProperty: true }))).toBe(true);
});
