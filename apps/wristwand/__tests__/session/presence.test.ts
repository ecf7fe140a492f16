import { anythingHeld, fingersOn, startConnectedSession } from './rig';

const STAYING = { settings: { stayConnectedMinimized: true } };

test('minimising sends all-released reports and then disconnects', async () => {
  const {
    platform: { hid, lifecycle, motion },
    clock,
  } = await startConnectedSession();
  lifecycle.become('minimised');
  expect(hid.reports.map(({ id, bytes }) => [id, bytes.some(Boolean)])).toEqual([
    [1, false],
    [2, false],
    [3, false],
  ]);
  clock.advance(0);
  expect([hid.connectedTo, lifecycle.notice, motion.rate, clock.pendingTimers]).toEqual([null, null, null, 0]);
});

test.each(['minimised', 'screenOff'] as const)(
  'staying connected while %s keeps pointing, but ends Hold and Dwell click',
  async (presence) => {
    const {
      platform: { hid, lifecycle, motion },
      session,
      clock,
    } = await startConnectedSession(STAYING);
    session.controls.toggleHold();
    session.controls.toggle('dwellClick');
    lifecycle.become(presence);
    clock.advance(120_000);
    expect([hid.connectedTo !== null, motion.rate, lifecycle.processorKeptAwake, anythingHeld(hid.reports)]).toEqual([
      true,
      100,
      true,
      false,
    ]);
    expect(session.stores.control.getState()).toMatchObject({ holdActive: false, dwellClick: false });
  },
);

test('with the screen off, motion stops at once and the link closes after 60 s', async () => {
  const {
    platform: { hid, lifecycle, motion },
    clock,
  } = await startConnectedSession();
  lifecycle.become('screenOff');
  clock.advance(59_999);
  expect([motion.rate, hid.connectedTo !== null, lifecycle.processorKeptAwake]).toEqual([null, true, true]);
  clock.advance(1);
  expect([hid.connectedTo, lifecycle.processorKeptAwake]).toEqual([null, false]);
});

test('a screen that comes back in time keeps the link', async () => {
  const {
    platform: { lifecycle, motion },
    clock,
  } = await startConnectedSession();
  lifecycle.become('screenOff');
  clock.advance(59_000);
  lifecycle.become('shown');
  clock.advance(120_000);
  expect(motion.rate).toBe(100);
});

test.each([
  ['round', 'air', 'shown'],
  ['phone', 'touchpad', 'screenOff'],
] as const)(
  'the screen going off under a touchpad drag on a %s display leads to %s, %s',
  async (formFactor, mode, presence) => {
    const { platform, session, clock } = await startConnectedSession({ mode: 'touchpad', formFactor });
    fingersOn(session.controls.touchpad, clock).down(50, 90).wait(500).move(90, 90);
    platform.lifecycle.become('screenOff');
    await Promise.resolve();
    expect([session.stores.control.getState().mode, platform.lifecycle.presence()]).toEqual([mode, presence]);
    expect(anythingHeld(platform.hid.reports)).toBe(false);
  },
);

test('the screen is kept awake until ten minutes after the last input, and again with the next', async () => {
  const {
    platform: { lifecycle, hardware },
    clock,
  } = await startConnectedSession();
  clock.advance(300_000);
  hardware.emit('crown', { detents: 1 });
  clock.advance(599_000);
  expect(lifecycle.screenKeptAwake).toBe(true);
  clock.advance(1000);
  expect([lifecycle.screenKeptAwake, clock.pendingTimers]).toEqual([false, 0]);
  hardware.emit('crown', { detents: 1 });
  expect(lifecycle.screenKeptAwake).toBe(true);
});

test('a screen timeout after ten idle minutes in Touchpad is not treated as a palm', async () => {
  const { platform, session, clock } = await startConnectedSession({ mode: 'touchpad' });
  clock.advance(615_000);
  platform.lifecycle.become('screenOff');
  expect(session.stores.control.getState().mode).toBe('touchpad');
});
