import { generateActions, performAction } from './stress/actions';
import { expect, test } from './support/fixtures';

const SEED = Number(process.env.SEED ?? 1);
/** `npm run stress` sets 10. With the default of 0, `MIN_BATCH_COUNT` batches run. */
const DURATION_MS = Number(process.env.STRESS_MINUTES ?? 0) * 60_000;
const ACTIONS_PER_BATCH = 15;
const MIN_BATCH_COUNT = 16;
/** Covers compiled code and the transcript, which the preview retains. */
const MAX_HEAP_GROWTH_BYTES = 6e6;

async function clickFirstVisible(...locators) {
  for (const locator of locators) {
    if (await locator.first().isVisible()) return locator.first().dispatchEvent('click');
  }
}

function resumeApp(page) {
  return clickFirstVisible(page.getByRole('button', { name: /^(Open Wristwand|Tap to wake)$/ }));
}

/** Fails if Air Mouse is unreachable from the current state. */
async function navigateToAirMouse({ page, app, device, clock }) {
  const pairButton = page.getByRole('button', { name: 'Pair', exact: true });
  for (let stepIndex = 0; stepIndex < 20; stepIndex += 1) {
    await clock.advance(2500);
    if (await app.mode('air').isVisible()) return;
    await clickFirstVisible(
      pairButton,
      app.button('Accept'),
      app.host(),
      app.button('Make discoverable'),
      app.button('Back'),
    );
    await device.press('stem1');
  }
  await expect(app.mode('air')).toBeVisible();
}

async function measureHeapBytes(cdpSession) {
  await cdpSession.send('HeapProfiler.collectGarbage');
  return (await cdpSession.send('Runtime.getHeapUsage')).usedSize;
}

test('random input and faults cause no crash, dead end, stuck input or memory leak', async ({
  page,
  context,
  open,
  app,
  touch,
  arm,
  device,
  computer,
  clock,
}) => {
  test.setTimeout(DURATION_MS + 10 * 60_000);
  const fixtures = { page, app, touch, arm, device, computer, clock };
  const cdpSession = await context.newCDPSession(page);
  await open('round', 'air');
  await clock.hold();
  const deadline = Date.now() + DURATION_MS;
  const heapSizes = [];

  for (let batchIndex = 0; batchIndex < MIN_BATCH_COUNT || Date.now() < deadline; batchIndex += 1) {
    for (const action of generateActions(SEED * 10_000 + batchIndex, ACTIONS_PER_BATCH)) {
      await performAction(fixtures, action);
      await clock.advance(300);
      await resumeApp(page);
      const expectedHeldCount = await app.getByText('Holding').count();
      await expect(computer.held, `batch ${batchIndex}: ${JSON.stringify(action)}`).toHaveCount(expectedHeldCount);
    }
    await navigateToAirMouse(fixtures);
    heapSizes.push(await measureHeapBytes(cdpSession));
  }

  // The first half of the run is the warm-up.
  const initialHeapBytes = heapSizes[Math.floor(heapSizes.length / 2)];
  const finalHeapBytes = heapSizes.at(-1);
  console.log(
    `${heapSizes.length * ACTIONS_PER_BATCH} actions, heap ${initialHeapBytes} B at the midpoint and ${finalHeapBytes} B at the end`,
  );
  expect(finalHeapBytes - initialHeapBytes).toBeLessThan(MAX_HEAP_GROWTH_BYTES);
});
