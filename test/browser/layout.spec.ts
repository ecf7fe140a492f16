import { DISPLAYS } from '../../dev/preview/rig/displays';
import { findLayoutViolations } from './layout/findLayoutViolations';
import { measureLayout } from './layout/measureLayout';
import { test } from './layout/scenarioFixture';
import { SCENARIOS } from './layout/scenarios';
import { APP_FRAME } from './support/app';
import { expect } from './support/fixtures';

/** If set, a screenshot of every state is written to this directory. */
const { SCREENSHOT_DIRECTORY } = process.env;

const TEXT_SETUPS = {
  default: { host: 'usual', conditions: [] },
  large: { host: 'long', conditions: ['largeText'] },
};

for (const [screen, { formFactor }] of Object.entries(DISPLAYS)) {
  for (const [textSize, textSetup] of Object.entries(TEXT_SETUPS)) {
    test.describe(`${screen} display, ${textSize} text`, () => {
      for (const [scenarioName, scenario] of Object.entries(SCENARIOS)) {
        test(`the ${scenarioName} states have no layout violations`, async ({ page, app, runScenario }) => {
          test.slow();
          await runScenario(scenario, { screen, ...textSetup }, async (stateName) => {
            const layout = await app.locator('#root').evaluate(measureLayout);
            expect.soft(findLayoutViolations(layout, formFactor === 'round'), stateName).toEqual([]);
            if (!SCREENSHOT_DIRECTORY) return;
            await page
              .locator(APP_FRAME)
              .screenshot({ path: `${SCREENSHOT_DIRECTORY}/${screen}-${textSize}/${stateName}.png` });
          });
        });
      }
    });
  }
}
