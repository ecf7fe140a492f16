import { changeSettings } from '@/stores/saved';

import { anythingHeld, LAPTOP, launch, TV } from './rig';

async function connected() {
  const app = await launch();
  app.link.connect(LAPTOP);
  await app.pass(200);
  return app;
}

/** Notes when each call to a host starts, counted from now. */
function watchCalls({ hid, clock }) {
  const [start, connect, times] = [clock.now(), hid.connect, []];
  hid.connect = (address) => times.push(clock.now() - start) && connect(address);
  return times;
}

async function dropped() {
  const app = await connected();
  app.controls.toggleHold();
  app.laptop.behaviour = 'unreachable';
  app.hid.dropLink();
  await app.pass();
  return { ...app, calls: watchCalls(app) };
}

describe('connecting', () => {
  test('opens the mode that the host was last used in', async () => {
    const { link, controls, stores, pass } = await connected();
    controls.setMode('keys');
    link.connect(TV);
    await pass(200);
    expect(stores.control.getState()).toMatchObject({ active: true, mode: 'air' });
    link.connect(LAPTOP);
    await pass(200);
    expect(stores.control.getState()).toMatchObject({ active: true, mode: 'keys' });
  });

  test('gives up after five seconds', async () => {
    const { link, laptop, pass, state } = await launch();
    laptop.behaviour = 'unreachable';
    link.connect(LAPTOP);
    await pass(4999);
    expect(state().status).toBe('connecting');
    await pass(1);
    expect(state()).toMatchObject({ status: 'failed', error: 'unreachable' });
  });

  test('a refusal is not retried', async () => {
    const app = await launch();
    const calls = watchCalls(app);
    app.laptop.behaviour = 'refuses';
    app.link.connect(LAPTOP);
    await app.pass(60_000);
    expect([app.state().error, calls]).toEqual(['refused', [0]]);
  });

  test('a cancelled call that is answered anyway is hung up on', async () => {
    const { link, hid, pass, state } = await launch();
    link.connect(LAPTOP);
    hid.disconnect = () => {};
    link.disconnect();
    await pass(200);
    expect([state().status, hid.connectedTo]).toEqual(['idle', null]);
  });

  test("the second choice wins, and the first's late events change nothing", async () => {
    const { link, hid, pass, state } = await launch();
    link.connect(LAPTOP);
    link.connect(TV);
    hid.connectFrom(LAPTOP);
    await pass(1000);
    hid.emit('refused', { address: LAPTOP });
    hid.emit('connectionChanged', { address: LAPTOP, status: 'disconnected' });
    await pass(60_000);
    expect([state().status, state().hostAddress, hid.connectedTo]).toEqual(['connected', TV, TV]);
  });

  test('the echo of a cancelled call does not fail the next call to the same host', async () => {
    const { link, pass, state } = await launch();
    link.connect(LAPTOP);
    link.disconnect();
    link.connect(LAPTOP);
    await pass(200);
    expect(state().status).toBe('connected');
  });

  test('a host that calls us gets no input until the user chooses it', async () => {
    const { link, controls, hid, pass, state } = await launch();
    hid.connectFrom(TV);
    await pass();
    controls.middleClick();
    expect([state().status, hid.reports]).toEqual(['idle', []]);
    link.connect(TV);
    await pass();
    expect(state().status).toBe('connected');
  });
});

describe('a dropped link', () => {
  test('gets three attempts, each two seconds after the last ended, and then the device list', async () => {
    const { calls, pass, state, stores, clock } = await dropped();
    await pass(20_999);
    expect([state().status, state().attempt, stores.control.getState().active]).toEqual(['reconnecting', 3, true]);
    await pass(1);
    expect([state().error, stores.control.getState().active]).toEqual(['lost', false]);
    expect([calls, clock.pendingTimers]).toEqual([[2000, 9000, 16_000], 0]);
  });

  test('tapping the banner tries at once, and more taps add nothing', async () => {
    const { link, calls, pass } = await dropped();
    await pass(300);
    link.retryNow();
    link.retryNow();
    await pass(60_000);
    expect(calls).toEqual([300, 7300, 14_300]);
  });

  test('comes back with everything released', async () => {
    const { laptop, hid, pass, state, stores } = await dropped();
    expect(anythingHeld(hid.reports)).toBe(true);
    laptop.behaviour = 'accepts';
    await pass(2200);
    expect([state().status, anythingHeld(hid.reports), stores.control.getState().holdActive]).toEqual([
      'connected',
      false,
      false,
    ]);
  });

  test('takes a call from its host without waiting for the next attempt', async () => {
    const { laptop, hid, pass, state } = await dropped();
    laptop.behaviour = 'accepts';
    hid.connectFrom(LAPTOP);
    await pass();
    expect(state().status).toBe('connected');
  });

  test('does not pull the user out of Settings when it comes back', async () => {
    const { controls, hid, pass, state, stores } = await connected();
    controls.leave();
    hid.dropLink();
    await pass(3000);
    expect([state().status, stores.control.getState().active]).toEqual(['connected', false]);
  });

  test('recovers when the system takes the profile away', async () => {
    const { hid, pass, state } = await connected();
    hid.loseRegistration();
    await pass();
    await pass(3000);
    expect(state().status).toBe('connected');
  });
});

test('Bluetooth off fails the link and shows the device list, and on again it works', async () => {
  const { hid, link, pass, state, stores } = await connected();
  hid.switchRadio(false);
  await pass();
  expect([state().status, stores.control.getState().active]).toEqual(['failed', false]);
  expect(stores.bluetooth.getState()).toMatchObject({ gate: 'open', radioOn: false, bonded: { length: 2 } });
  hid.switchRadio(true);
  await pass();
  link.connect(LAPTOP);
  await pass(200);
  expect(state().status).toBe('connected');
});

test("the notification's Disconnect releases, hangs up and ends the service", async () => {
  const { controls, hid, lifecycle, stores } = await connected();
  changeSettings(stores.saved, { stayConnectedMinimized: true });
  controls.toggleHold();
  expect(lifecycle.notice).toMatchObject({ title: 'Connected', text: 'Laptop', actionLabel: 'Disconnect' });
  lifecycle.tapDisconnect();
  expect([anythingHeld(hid.reports), hid.connectedTo, lifecycle.notice]).toEqual([false, null, null]);
});
