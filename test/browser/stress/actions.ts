import * as fc from 'fast-check';

/** Evaluated in the app's frame. Scrolls to one of the visible controls, selected by `controlIndex`, and returns its centre. */
function findControlCentre(body: HTMLElement, controlIndex: number) {
  const controls = [...body.querySelectorAll('[role=button], [role=switch], [role=radio]')].filter(
    (control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'),
  );
  if (controls.length === 0) return null;
  const control = controls[controlIndex % controls.length];
  control.scrollIntoView({ block: 'center' });
  const { x, y, width, height } = control.getBoundingClientRect();
  return { x: x + width / 2, y: Math.max(1, Math.min(innerHeight - 1, y + height / 2)) };
}

/** Actions that can occur during a touch. */
const DEVICE_ACTIONS = {
  pressKey: ({ device }, { key }) => device.press(key),
  turnCrown: ({ device }, { detents }) => device.turnCrown(detents),
  coverScreen: ({ device }) => device.palm(),
  minimiseApp: ({ device }) => device.minimise(),
  async dropConnection({ computer, clock }, { outageMs }) {
    await computer.switchBluetooth(false);
    await clock.advance(outageMs);
    await computer.switchBluetooth(true);
  },
};

const ACTIONS = {
  ...DEVICE_ACTIONS,
  moveArm: ({ arm }, { x, y }) => arm.swing({ right: 10 * (x - 0.5), up: 10 * (y - 0.5) }),
  tapPoint: async ({ touch }, { x, y, contactMs }) => touch.tap(await touch.at(x, y), { ms: contactMs }),
  swipeOneFinger: async ({ touch }, { x, y }) =>
    touch.swipe(await touch.at(x, y), { x: 250 * (0.5 - x), y: 250 * (0.5 - y) }),
  swipeTwoFingers: async ({ touch }, { y }) => touch.swipe(await touch.at(), { y: 100 * (y - 0.5) }, { fingers: 2 }),
  async tapControl({ app, touch }, { controlIndex }) {
    const centre = await app.locator('body').evaluate(findControlCentre, controlIndex);
    if (centre) await touch.tap(centre);
  },
  async interruptTouch(fixtures, action) {
    const { touch, clock } = fixtures;
    await touch.down(await touch.at(action.x, action.y));
    await clock.advance(action.contactMs);
    await DEVICE_ACTIONS[action.interruption](fixtures, action);
    await (action.isCancelled ? touch.cancel() : touch.up());
  },
};

/** The range keeps every point inside a round display. */
const displayFraction = fc.integer({ min: 16, max: 84 }).map((percent) => percent / 100);

const actionArbitrary = fc.record({
  name: fc.oneof(
    { weight: 2, arbitrary: fc.constantFrom(...Object.keys(ACTIONS)) },
    { weight: 1, arbitrary: fc.constantFrom('tapControl', 'swipeOneFinger') },
  ),
  x: displayFraction,
  y: displayFraction,
  contactMs: fc.constantFrom(30, 60, 160, 550, 850),
  outageMs: fc.constantFrom(0, 1000, 5000, 25_000),
  key: fc.constantFrom('stem1', 'stem2', 'stem3', 'back'),
  detents: fc.constantFrom(-1, 2),
  controlIndex: fc.nat(1000),
  interruption: fc.constantFrom(...Object.keys(DEVICE_ACTIONS)),
  isCancelled: fc.boolean(),
});

export function generateActions(seed: number, actionCount: number) {
  return fc.sample(fc.noBias(actionArbitrary), { seed, numRuns: actionCount });
}

export function performAction(fixtures, action): Promise<unknown> {
  return ACTIONS[action.name](fixtures, action);
}
