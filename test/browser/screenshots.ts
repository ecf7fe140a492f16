import { test } from './layout/scenarioFixture';
import { SCENARIOS } from './layout/scenarios';
import { APP_FRAME } from './support/app';
import { expect } from './support/fixtures';

const OUTPUT_DIRECTORY = 'docs/images';

const GALLERIES = [
  {
    fileName: 'watch.png',
    screen: 'round',
    imageStyle: 'width: 200px; border-radius: 50%',
    stateNames: ['air-mouse', 'wear-drawer', 'cursor-keys', 'keyboard', 'media'],
  },
  {
    fileName: 'phone.png',
    screen: 'phone',
    imageStyle: 'width: 200px; border-radius: 24px',
    stateNames: ['air-mouse', 'tools-drawer', 'diagonals', 'keyboard', 'media'],
  },
];

test.use({ deviceScaleFactor: 1.5, viewport: { width: 1280, height: 800 } });

test('write preview.png', async ({ page, open, arm, computer }) => {
  await open('round', 'air');
  await arm.rest();
  await arm.swing({ right: -8, up: 3 });
  await expect(computer.bluetooth).toContainText('mouse connected');
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/preview.png` });
});

for (const { fileName, screen, imageStyle, stateNames } of GALLERIES) {
  test(`write ${fileName}`, async ({ page, runScenario }) => {
    const screenshots = new Map<string, Buffer>();
    for (const scenario of [SCENARIOS.airMouse, SCENARIOS.modes, SCENARIOS.keyboard]) {
      await runScenario(scenario, { screen }, async (stateName) => {
        screenshots.set(stateName, await page.locator(APP_FRAME).screenshot());
      });
    }

    const images = stateNames.map((name) => `<img src="data:image/png;base64,${screenshots.get(name).toString('base64')}">`);
    await page.goto('about:blank');
    await page.setContent(`
      <style>
        main { display: inline-flex; gap: 16px }
        img { border: 6px solid #34363c; ${imageStyle} }
      </style>
      <main>${images.join('')}</main>
    `);
    await page.locator('main').screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}`, omitBackground: true });
  });
}
