import { LAPTOP, launch, TV } from './rig';

async function advertising({ letsAppAnswerPairing = true } = {}) {
  const app = await launch(({ hid }) => {
    hid.letsAppAnswerPairing = letsAppAnswerPairing;
    for (const host of hid.hosts) host.bonded = false;
  });
  await app.link.startPairing();
  const ask = async () => {
    app.hid.requestPairing(LAPTOP, '004217');
    await app.pass();
  };
  return { ...app, ask, savedHosts: () => app.stores.saved.getState().hosts };
}

test('Accept saves the host and opens Air Mouse', async () => {
  const { ask, link, pass, state, stores, savedHosts, hid } = await advertising();
  await ask();
  expect(state()).toMatchObject({ status: 'pairing', request: { name: 'Laptop', passkey: '004217' } });
  link.answerPairing(true);
  await pass(2000);
  expect(savedHosts()).toMatchObject([{ address: LAPTOP, displayName: 'Laptop', customName: null, lastMode: 'air' }]);
  expect([stores.control.getState(), hid.discoverable]).toMatchObject([{ active: true, mode: 'air' }, false]);
});

test("where only the system may confirm, Accept says so, and the system's prompt finishes the pairing", async () => {
  const { ask, link, hid, pass, state } = await advertising({ letsAppAnswerPairing: false });
  await ask();
  link.answerPairing(true);
  expect(state().request.answer).toBe('systemPrompt');
  hid.answerSystemPrompt(true);
  await pass(2000);
  expect(state().status).toBe('connected');
});

test("the system's prompt alone is enough, and a host that calls at once is not kept waiting", async () => {
  const { ask, hid, pass, state } = await advertising();
  await ask();
  hid.answerSystemPrompt(true);
  hid.connectFrom(LAPTOP);
  await pass();
  expect(state().status).toBe('connected');
});

test.each([true, false])(
  'a rejected host is neither saved, listed nor served (it can be unpaired: %s)',
  async (letsAppForget) => {
    const { ask, link, hid, pass, state, stores, savedHosts, controls } = await advertising({ letsAppAnswerPairing: false });
    hid.letsAppForget = letsAppForget;
    await ask();
    link.answerPairing(false);
    hid.answerSystemPrompt(true);
    hid.connectFrom(LAPTOP);
    await pass(10_000);
    controls.middleClick();
    expect([state().status, savedHosts(), stores.bluetooth.getState().bonded, hid.reports]).toEqual([
      'advertising',
      [],
      [],
      [],
    ]);
    expect(hid.connectedTo).toBe(null);
  },
);

test('it times out after 120 s, a failed pairing on the way or not', async () => {
  const { ask, hid, pass, state } = await advertising();
  await pass(50_000);
  await ask();
  hid.answerSystemPrompt(false);
  await pass(69_999);
  expect(state().status).toBe('advertising');
  await pass(1);
  expect([state().error, hid.discoverable]).toEqual(['pairingTimedOut', false]);
});

test('a request in the last second can still be answered', async () => {
  const { ask, link, pass, state } = await advertising();
  await pass(119_500);
  await ask();
  await pass(10_000);
  link.answerPairing(true);
  await pass(2000);
  expect(state().status).toBe('connected');
});

test('declining to be discoverable fails the pairing and ends the service', async () => {
  const { link, state, lifecycle } = await launch(({ hid }) => (hid.grantsDiscoverability = false));
  await link.startPairing();
  expect([state().error, lifecycle.notice]).toEqual(['notDiscoverable', null]);
});

test("cancelling during the system's prompt stays cancelled", async () => {
  const { link, state } = await launch();
  const started = link.startPairing();
  link.disconnect();
  await started;
  expect(state().status).toBe('idle');
});

test('a request from a second host does not replace the displayed request', async () => {
  const { ask, hid, pass, state } = await advertising();
  await ask();
  hid.requestPairing(TV, '999999');
  await pass();
  expect(state().request).toMatchObject({ address: LAPTOP, passkey: '004217' });
});

test('advertising continues for 120 s with the screen off', async () => {
  const { lifecycle, pass, state } = await advertising();
  lifecycle.become('screenOff');
  await pass(119_999);
  expect(state().status).toBe('advertising');
});

test('turning Bluetooth off replaces a pairing timeout error', async () => {
  const { hid, pass, state } = await advertising();
  await pass(120_000);
  hid.switchRadio(false);
  await pass();
  expect(state().error).toBe('bluetoothOff');
});

describe('a newly paired host that is unreachable', () => {
  async function pairUnreachableHost() {
    const app = await advertising();
    app.laptop.behaviour = 'unreachable';
    await app.ask();
    app.link.answerPairing(true);
    return app;
  }

  test('connects if it becomes reachable within 20 s', async () => {
    const { laptop, pass, state } = await pairUnreachableHost();
    await pass(15_000);
    laptop.behaviour = 'accepts';
    await pass(7000);
    expect(state().status).toBe('connected');
  });

  test('fails when the retry window has expired', async () => {
    const { pass, state } = await pairUnreachableHost();
    await pass(21_000);
    expect(state()).toMatchObject({ status: 'failed', error: 'unreachable' });
  });

  test('times out after 5 s when the user connects explicitly', async () => {
    const { link, pass, state } = await pairUnreachableHost();
    await pass(1000);
    link.connect(LAPTOP);
    await pass(5000);
    expect(state()).toMatchObject({ status: 'failed', error: 'unreachable' });
  });
});
