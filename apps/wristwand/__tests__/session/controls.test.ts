import * as fc from 'fast-check';

import { MODES } from '@/stores/control';
import { changeSettings } from '@/stores/saved';

import { anythingHeld, fingersOn, keyboardReports, mediaReports, startConnectedSession, totalMovement, TV } from './rig';

describe('hardware keys', () => {
  test.each([
    ['air', 'stem1', 'touchpad'],
    ['air', 'stem2', 'touchpad'],
    ['touchpad', 'stem2', 'keys'],
    ['keys', 'stem3', 'keyboard'],
    ['keyboard', 'stem2', 'air'],
    ['touchpad', 'stem1', 'air'],
    ['keys', 'back', 'air'],
    ['air', 'back', 'the device list'],
  ] as const)('in %s, %s leads to %s', async (from, key, to) => {
    const { platform, session } = await startConnectedSession({ mode: from });
    platform.hardware.emit('key', { key });
    const { active, mode } = session.stores.control.getState();
    expect(active ? mode : 'the device list').toBe(to);
  });

  test('Back shuts a panel first', async () => {
    const { platform, session } = await startConnectedSession({ mode: 'touchpad' });
    session.controls.showPanel('media');
    platform.hardware.emit('key', { key: 'back' });
    expect(session.stores.control.getState()).toMatchObject({ mode: 'touchpad', panel: null });
  });
});

test.each([
  ['air', null, -2, []],
  ['touchpad', null, -2, []],
  ['keys', null, 0, [0xe9, 0, 0xe9, 0]],
  ['air', 'media', 0, [0xe9, 0, 0xe9, 0]],
  ['air', 'modeMenu', 0, []],
  ['keyboard', null, 0, []],
] as const)('two crown detents in %s under %s', async (mode, panel, wheel, media) => {
  const {
    platform: { hardware, hid },
    session,
    clock,
  } = await startConnectedSession({ mode });
  session.controls.showPanel(panel);
  hardware.emit('crown', { detents: 2 });
  clock.advance(500);
  expect([totalMovement(hid.reports).wheel, mediaReports(hid.reports).map(({ usage }) => usage)]).toEqual([wheel, media]);
});

test.each([
  [0.59, 'touchpad', 2],
  [0.6, 'air', 0],
])('a touch that covers %d of the touchpad ends in %s with %i reports', async (coverage, mode, reports) => {
  const { platform, session, clock } = await startConnectedSession({ mode: 'touchpad' });
  const fingers = fingersOn(session.controls.touchpad, clock).down(90, 90).wait(30);
  platform.hardware.emit('largeTouch', { coverage });
  fingers.up().wait(1000);
  expect([session.stores.control.getState().mode, platform.hid.reports.length]).toEqual([mode, reports]);
});

describe('the sensors', () => {
  test.each([
    ['in another mode', ({ controls }) => controls.setMode('keys')],
    ['under a latched Pause', ({ controls }) => controls.toggle('paused')],
    ['under the media panel', ({ controls }) => controls.showPanel('media')],
    ['on the device list', ({ controls }) => controls.leave()],
    ['when disconnected', ({ link }) => link.disconnect()],
  ])('are off %s', async (_when, act) => {
    const { platform, session } = await startConnectedSession();
    expect(platform.motion.rate).toBe(100);
    act(session);
    expect(platform.motion.rate).toBe(null);
  });

  test('follow the reduced rate at once', async () => {
    const { platform, session } = await startConnectedSession();
    changeSettings(session.stores.saved, { reducedRate: true });
    expect(platform.motion.rate).toBe(50);
  });
});

test('a mode change ticks, and ends Hold', async () => {
  const { platform, session } = await startConnectedSession();
  session.controls.toggleHold();
  expect(session.stores.control.getState()).toMatchObject({ holdActive: true, buttonsDown: 1 });
  session.controls.nextMode();
  expect(session.stores.control.getState()).toMatchObject({ holdActive: false, buttonsDown: 0 });
  expect([anythingHeld(platform.hid.reports), platform.hardware.ticks]).toEqual([false, 2]);
});

test('random touches, cancels, palms and mode changes never leave anything held', async () => {
  const step = fc.record({
    kind: fc.constantFrom('down', 'down', 'down', 'move', 'move', 'move', 'up', 'up', 'cancel', 'palm', 'mode', 'crown'),
    finger: fc.record({ id: fc.nat(7), x: fc.nat(200), y: fc.nat(200) }),
    mode: fc.constantFrom(...MODES),
    wait: fc.constantFrom(0, 5, 60, 160, 550, 900),
  });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...MODES), fc.array(step, { minLength: 20, maxLength: 80 }), async (first, steps) => {
      const { platform, session, clock } = await startConnectedSession({ mode: first, settings: { diagonalKeys: true } });
      const { controls, stores } = session;
      controls.keys.setSize({ width: 200, height: 200 });
      const surfaceFor = (id) => {
        const { mode } = stores.control.getState();
        return mode === 'air' ? controls.air.touchesOn(['left', 'right', 'pause', 'background'][id % 4]) : controls[mode];
      };
      const touching = new Map();
      for (const { kind, finger, mode, wait } of steps) {
        if (kind === 'down' && !touching.has(finger.id)) touching.set(finger.id, surfaceFor(finger.id));
        if (kind === 'palm') platform.hardware.emit('largeTouch', { coverage: 0.8 });
        else if (kind === 'crown') platform.hardware.emit('crown', { detents: finger.id - 4 });
        else if (kind === 'mode') controls.setMode(mode);
        else touching.get(finger.id)?.[kind](finger);
        if (kind === 'up') touching.delete(finger.id);
        expect(stores.control.getState().pressedKeys.length).toBeLessThanOrEqual(6);
        clock.advance(wait);
      }
      for (const [id, surface] of touching) surface?.up({ id, x: 100, y: 100 });
      clock.advance(2000);
      expect(anythingHeld(platform.hid.reports)).toBe(false);
      expect(keyboardReports(platform.hid.reports).every(({ keys }) => new Set(keys).size === keys.length)).toBe(true);
    }),
    { numRuns: 300 },
  );
});

test('reversing the crown cancels queued volume steps', async () => {
  const { platform, clock } = await startConnectedSession({ mode: 'keys' });
  platform.hardware.emit('crown', { detents: 10 });
  platform.hardware.emit('crown', { detents: -8 });
  clock.advance(2000);
  expect(mediaReports(platform.hid.reports).map(({ usage }) => usage)).toEqual([0xe9, 0, 0xe9, 0]);
});

test('connecting to a different host turns Slides off', async () => {
  const { session, clock } = await startConnectedSession();
  session.controls.toggle('slides');
  session.link.connect(TV);
  clock.advance(1000);
  expect(session.stores.control.getState()).toMatchObject({ active: true, slides: false });
});

test('a lost connection stops dictation', async () => {
  const { platform, session, clock } = await startConnectedSession({ mode: 'keyboard' });
  void session.controls.composer.speak();
  platform.hid.dropLink();
  clock.advance(0);
  expect(platform.speech.listening).toBe(false);
});

test('Back during a reconnection leaves the controls without changing the mode', async () => {
  const { platform, session, clock } = await startConnectedSession({ mode: 'keys' });
  platform.hid.dropLink();
  clock.advance(0);
  platform.hardware.emit('key', { key: 'back' });
  expect(session.stores.control.getState()).toMatchObject({ active: false, mode: 'keys' });
});
