import type { Locator } from '@playwright/test';

import type { Setup } from '../../../dev/preview/rig/address';
import { expect, test as base } from '../support/fixtures';

/** Longer than a drawer's slide animation, which does not run on the test clock. */
const ANIMATION_WAIT_MS = 300;

type StateCallback = (stateName: string) => Promise<unknown>;

/** Adds `runScenario`, which runs a scenario with `setup` and calls `onState` after each state has been rendered. */
export const test = base.extend({
  runScenario: ({ page, open, app, touch, controlScreen, device, computer, clock }, provide) =>
    provide((scenario, { screen, host, conditions = [] }: Partial<Setup>, onState: StateCallback) => {
      function openPreview(start, extraConditions = []) {
        return open(screen, start, { host, conditions: [...conditions, ...extraConditions] });
      }

      async function visitState(stateName: string, expected: string | Locator) {
        const locator = typeof expected === 'string' ? app.getByText(expected).filter({ visible: true }).first() : expected;
        await expect(locator).toBeVisible();
        await page.waitForTimeout(ANIMATION_WAIT_MS);
        await onState(stateName);
      }

      return scenario({ openPreview, visitState, app, touch, controlScreen, device, computer, clock });
    }),
});
