import { strict as assert } from 'node:assert';

import * as fc from 'fast-check';

import { changeSettings } from '@/stores/saved';

import { anythingHeld, launch } from './rig';

/** What a user, the radio and time can do. Each gets the app, and one of its two hosts. */
const ACTIONS = {
  choose: ({ link }, host) => link.connect(host.address),
  chooseAndWait: ({ link, clock }, host) => (link.connect(host.address), clock.advance(200)),
  cancel: ({ link }) => link.disconnect(),
  retry: ({ link }) => link.retryNow(),
  pair: ({ link }) => link.startPairing(),
  accept: ({ link }) => link.answerPairing(true),
  reject: ({ link }) => link.answerPairing(false),
  forget: ({ hosts }, host) => hosts.forget(host.address),
  hold: ({ controls }) => controls.toggleHold(),
  type: ({ controls: { composer } }) => (composer.setText('A long text '.repeat(5)), composer.send()),
  stay: ({ stores }) => changeSettings(stores.saved, { stayConnectedMinimized: true }),
  minimise: ({ lifecycle }) => lifecycle.become('minimised'),
  screenOff: ({ lifecycle }) => lifecycle.become('screenOff'),
  show: ({ lifecycle }) => lifecycle.become('shown'),
  drop: ({ hid }) => hid.dropLink(),
  flap: ({ hid, clock }, host) => (
    hid.dropLink(),
    clock.advance(0),
    hid.connectFrom(host.address),
    clock.advance(0),
    hid.dropLink()
  ),
  hostCalls: ({ hid }, host) => hid.connectFrom(host.address),
  hostAsks: ({ hid }, host) => hid.requestPairing(host.address, '123456'),
  hostLeaves: ({ hid }, host) => ((host.behaviour = 'unreachable'), hid.dismiss(host.address)),
  hostRefuses: (_app, host) => (host.behaviour = 'refuses'),
  hostReturns: (_app, host) => (host.behaviour = 'accepts'),
  lateEvent: ({ hid }, { address }) =>
    hid.connectedTo !== address && hid.emit('connectionChanged', { address, status: 'disconnected' }),
  switchRadio: ({ hid }) => hid.switchRadio(!hid.isRadioOn()),
  loseProfile: ({ hid }) => hid.loseRegistration(),
  congest: ({ hid }) => (hid.takesReports = !hid.takesReports),
  moment: ({ clock }) => clock.advance(200),
  gap: ({ clock }) => clock.advance(2000),
  timeout: ({ clock }) => clock.advance(5000),
};

const COMMON = ['chooseAndWait', 'chooseAndWait', 'drop', 'hold', 'gap'];

/** The model: where the link may go from each status by itself, and how long it may stay. The user can go anywhere. */
const MODEL = {
  idle: { next: [], longestMs: Infinity },
  failed: { next: [], longestMs: Infinity },
  connected: { next: ['reconnecting', 'failed'], longestMs: Infinity },
  connecting: { next: ['connected', 'failed'], longestMs: 5000 },
  reconnecting: { next: ['connected', 'failed'], longestMs: 5000 },
  advertising: { next: ['pairing', 'connecting', 'failed'], longestMs: 120_000 },
  pairing: { next: ['advertising', 'connecting', 'failed'], longestMs: 35_000 },
};

/** Checks every change of state and every report against the model, as it happens. */
function supervise({ stores, hid, clock, state }, seen: Set<string>) {
  const model = { chosen: null, since: 0 };
  stores.connection.subscribe((now, before) => {
    const { next, longestMs } = MODEL[before.status];
    const byUser = now.status === 'idle' || (now.status === 'connecting' && now.hostAddress === model.chosen);
    const move = `${before.status} > ${now.status}`;
    assert(byUser || now.status === before.status || move === 'idle > advertising' || next.includes(now.status), move);
    assert(clock.now() - model.since <= longestMs, `overstayed in ${before.status}`);
    assert(now.attempt <= Math.min(3, before.attempt + 1), 'a second retry loop');
    if (before.status === 'pairing' && now.status === 'connecting') model.chosen = now.hostAddress;
    model.since = clock.now();
    seen.add(move).add(now.error);
  });
  hid.air.on('report', () => assert(hid.connectedTo === state().hostAddress, 'input for a host that was not chosen'));
  return model;
}

function forbidNewListeners({ hid, lifecycle, hardware, stores }) {
  const refuse = () => assert.fail('a listener was added after start-up');
  for (const source of [hid, lifecycle, hardware]) source.on = refuse;
  for (const store of Object.values(stores)) store.subscribe = refuse;
}

test('10,000 random histories of user actions, radio events and timeouts all end cleanly', async () => {
  const seen = new Set<string>();
  const step = fc.tuple(fc.constantFrom(...Object.keys(ACTIONS), ...COMMON), fc.constantFrom('laptop', 'laptop', 'tv'));

  const property = fc.asyncProperty(fc.array(step, { maxLength: 40, size: 'max' }), async (steps) => {
    const app = await launch();
    const { hid, clock, state, pass, lifecycle, motion } = app;
    const model = supervise(app, seen);
    forbidNewListeners(app);

    for (const [action, host] of steps) {
      if (action.startsWith('choose')) model.chosen = app[host].address;
      ACTIONS[action](app, app[host]);
      await pass();
      if (state().status === 'connected') assert.equal(hid.connectedTo, model.chosen);
    }

    hid.takesReports = true;
    app.controls.interrupt();
    await pass(20 * 60_000);
    const connected = state().status === 'connected';
    assert.equal(MODEL[state().status].longestMs, Infinity, 'a hang');
    assert.equal(clock.pendingTimers, 0, 'a leaked timer');
    assert.equal(hid.reportsOnDeadLink, 0, 'a report on a dead link');
    assert(!connected || !anythingHeld(hid.reports), 'input left held');
    assert(connected || (motion.rate === null && lifecycle.notice === null), 'sensors or the service left running');
  });
  await fc.assert(property, { numRuns: 10_000 });

  const everyMove = Object.entries(MODEL).flatMap(([from, { next }]) => next.map((to) => `${from} > ${to}`));
  expect([...seen]).toEqual(expect.arrayContaining([...everyMove, 'lost', 'unreachable', 'refused', 'bluetoothOff']));
}, 300_000);
