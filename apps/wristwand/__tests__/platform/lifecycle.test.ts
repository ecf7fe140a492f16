import { DRAIN_MS } from '@/platform/hid/connection';
import { createLifecycle, LINGER_MS } from '@/platform/lifecycle/createLifecycle';
import { SystemScreens } from '@/platform/lifecycle/SystemScreens';
import { LEAVING_MS, SYSTEM_SCREEN_MS, WAKING_MS } from '@/platform/lifecycle/trackPresence';

import { ManualClock } from '../../../../test/standIns/ManualClock';
import { createWatchModule } from './fakes/watchModule';

jest.mock('expo-intent-launcher', () => require('./fakes/intentLauncher'));

// Like the library, this flags the window only as the tag is first taken.
const mockWindow = { tagged: false, awake: false };
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => mockWindow.tagged || Object.assign(mockWindow, { tagged: true, awake: true }),
  deactivateKeepAwake: async () => Object.assign(mockWindow, { tagged: false, awake: false }),
}));

const OFF = { interactive: false, lit: false };
const ON = { interactive: true, lit: true };
const NOTICE = { channelName: 'Link', title: 'Connected', text: 'Laptop', actionLabel: 'Disconnect' };

function setUp() {
  const watch = createWatchModule();
  const clock = new ManualClock();
  const systemScreens = new SystemScreens();
  const lifecycle = createLifecycle(watch, clock, systemScreens);
  const changes: string[] = [];
  lifecycle.on('presenceChanged', ({ presence }) => changes.push(presence));
  return { watch, clock, systemScreens, lifecycle, changes };
}

describe('presence', () => {
  test('being hidden with the screen on is minimised, however often the display changes meanwhile', () => {
    const { watch, clock, lifecycle, changes } = setUp();
    watch.setVisible(false);
    clock.advance(LEAVING_MS - 1);
    watch.changeScreen({});
    expect(lifecycle.presence()).toBe('shown');
    clock.advance(1);
    expect(lifecycle.presence()).toBe('minimised');
    watch.changeScreen(OFF);
    watch.changeScreen(ON);
    watch.setVisible(true);
    expect(changes).toEqual(['minimised', 'shown']);
    expect(clock.pendingTimers).toBe(0);
  });

  test('a sleep is not a minimise, even if the activity stops first and starts last', () => {
    const { watch, clock, changes } = setUp();
    watch.setVisible(false);
    clock.advance(300);
    watch.changeScreen(OFF);
    clock.advance(30_000);
    watch.changeScreen(ON);
    clock.advance(WAKING_MS - 1);
    watch.setVisible(true);
    expect(changes).toEqual(['screenOff', 'shown']);
  });

  test('ambient mode is screen off, though the activity stays visible', () => {
    const { watch, changes } = setUp();
    watch.changeScreen({ lit: false });
    watch.changeScreen({ lit: true });
    expect(changes).toEqual(['screenOff', 'shown']);
  });

  test('the lock screen is screen off, and unlocking to something else is minimised', () => {
    const { watch, clock, changes } = setUp();
    watch.changeScreen(OFF);
    watch.setVisible(false);
    watch.changeScreen({ ...ON, locked: true });
    clock.advance(20_000);
    expect(changes).toEqual(['screenOff']);
    watch.changeScreen({ locked: false });
    clock.advance(WAKING_MS);
    expect(changes).toEqual(['screenOff', 'minimised']);
  });

  test('a system screen that we expect changes nothing', () => {
    const { watch, clock, systemScreens, changes } = setUp();
    watch.setVisible(false);
    systemScreens.setExpected('pairing', true);
    clock.advance(25_000);
    systemScreens.setExpected('pairing', false);
    clock.advance(LEAVING_MS - 1);
    watch.setVisible(true);
    clock.advance(SYSTEM_SCREEN_MS);
    expect(changes).toEqual([]);
  });

  test('a system screen that is never answered ends as minimised', () => {
    const { watch, clock, systemScreens, changes } = setUp();
    void systemScreens.during(new Promise(() => {}));
    watch.setVisible(false);
    clock.advance(SYSTEM_SCREEN_MS);
    expect(changes).toEqual(['minimised']);
  });
});

test('the service is asked for again on each return, until it is stopped', () => {
  const { watch, clock, lifecycle } = setUp();
  lifecycle.startService(NOTICE);
  watch.send('activityResumed', {});
  lifecycle.stopService();
  watch.send('activityResumed', {});
  expect(watch.startService.mock.calls).toEqual([[NOTICE], [NOTICE]]);
  clock.advance(LINGER_MS);
  expect(watch.stopService).toHaveBeenCalledTimes(1);
});

describe('the service and the processor', () => {
  function letGoOfBoth() {
    const setup = setUp();
    setup.lifecycle.startService(NOTICE);
    setup.lifecycle.keepProcessorAwake(true);
    setup.lifecycle.keepProcessorAwake(false);
    setup.lifecycle.stopService();
    return setup;
  }

  test('outlast a hang-up that waits for its last reports', () => {
    const { watch, clock } = letGoOfBoth();
    clock.advance(DRAIN_MS);
    expect([watch.stopService.mock.calls, watch.keepProcessorAwake.mock.calls]).toEqual([[], [[true]]]);
    clock.advance(LINGER_MS - DRAIN_MS);
    expect([watch.stopService.mock.calls, watch.keepProcessorAwake.mock.calls]).toEqual([[[]], [[true], [false]]]);
  });

  test('stay if they are wanted again meanwhile', () => {
    const { watch, clock, lifecycle } = letGoOfBoth();
    lifecycle.startService(NOTICE);
    lifecycle.keepProcessorAwake(true);
    clock.advance(LINGER_MS);
    expect(watch.stopService).not.toHaveBeenCalled();
    expect(watch.keepProcessorAwake).not.toHaveBeenCalledWith(false);
  });
});

test("the notification's action is passed on", () => {
  const { watch, lifecycle } = setUp();
  const listener = jest.fn();
  lifecycle.on('disconnectRequested', listener);
  watch.send('disconnectRequested', {});
  expect(listener).toHaveBeenCalledTimes(1);
});

test('the screen is kept awake in a window that Android has replaced', () => {
  const { watch, lifecycle } = setUp();
  lifecycle.keepScreenAwake(true);
  expect(mockWindow.awake).toBe(true);
  mockWindow.awake = false;
  watch.send('activityResumed', {});
  expect(mockWindow.awake).toBe(true);
  lifecycle.keepScreenAwake(false);
  expect(mockWindow.awake).toBe(false);
});
