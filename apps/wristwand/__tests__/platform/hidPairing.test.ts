import { startActivityAsync } from 'expo-intent-launcher';

import { FORGET_TIMEOUT_MS } from '@/platform/hid/bonds';

import { LAPTOP, setUpHid, TV } from './fakes/hidDeviceModule';
import { settle } from './fakes/nativeEvents';

jest.mock('expo-intent-launcher', () => require('./fakes/intentLauncher'));

const launch = jest.mocked(startActivityAsync);

beforeEach(() => {
  launch.mockReset().mockResolvedValue({ resultCode: 0 });
});

describe("the system's prompts", () => {
  test('discoverability is granted with its duration as the result, and declined with none', async () => {
    const { hid, systemScreens } = setUpHid();
    launch.mockResolvedValueOnce({ resultCode: 120 as number });
    const granted = hid.startAdvertising(120);
    expect(systemScreens.expected).toBe(true);
    expect(await granted).toBe(true);
    expect(launch).toHaveBeenCalledWith('android.bluetooth.adapter.action.REQUEST_DISCOVERABLE', {
      extra: { 'android.bluetooth.adapter.extra.DISCOVERABLE_DURATION': 120 },
    });
    expect(await hid.startAdvertising(120)).toBe(false);
    expect(systemScreens.expected).toBe(false);
  });

  test("a double tap opens one prompt, and both calls get the user's answer", async () => {
    const { hid } = setUpHid();
    expect(await Promise.all([hid.startAdvertising(120), hid.startAdvertising(120)])).toEqual([false, false]);
    expect(launch).toHaveBeenCalledTimes(1);
  });

  test('none is expected for a pairing that the radio cut short', () => {
    const { native, systemScreens } = setUpHid();
    native.send('bondStateChanged', { address: LAPTOP, state: 'bonding' });
    native.send('radioChanged', { on: false });
    expect(systemScreens.expected).toBe(false);
  });

  test.each(['startAdvertising', 'requestRadioOn'] as const)('%s falls back on the settings', async (call) => {
    launch.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
    void setUpHid().hid[call](120);
    await settle();
    expect(launch).toHaveBeenLastCalledWith('android.settings.BLUETOOTH_SETTINGS', {});
  });
});

test.each([
  [4207, '004207'],
  [0, '000000'],
  [null, null],
])('the pairing key %s is shown as %s', (key, passkey) => {
  const { hid, native } = setUpHid();
  const listener = jest.fn();
  hid.on('pairingRequest', listener);
  native.send('pairingRequested', { address: LAPTOP, name: 'Laptop', key });
  expect(listener).toHaveBeenCalledWith({ address: LAPTOP, name: 'Laptop', passkey });
});

test.each([
  ['bonded', true],
  ['none', false],
] as const)("a pairing expects the system's prompt until it ends as %s", (state, bonded) => {
  const { hid, native, systemScreens } = setUpHid();
  const listener = jest.fn();
  hid.on('bondChanged', listener);
  native.send('bondStateChanged', { address: LAPTOP, state: 'bonding' });
  expect(systemScreens.expected).toBe(true);
  native.send('bondStateChanged', { address: LAPTOP, state });
  expect(systemScreens.expected).toBe(false);
  expect(listener.mock.calls).toEqual([[{ address: LAPTOP, bonded }]]);
});

test.each([
  ['a laptop', ['computer'], 0x010c],
  ['a smartphone', ['phone'], 0x020c],
  ['a set-top box', ['tv'], 0x0424],
  ['a television', ['tv'], 0x043c],
  ['an uncategorised device', ['other'], 0x1f00],
  ['a pair of headphones', [], 0x0418],
  ['a keyboard', [], 0x0540],
  ['a heart-rate strap', [], 0x0918],
])('%s is listed as %j', (name, kinds, deviceClass) => {
  const { hid, native } = setUpHid();
  native.bondedDevices.mockReturnValue([{ address: TV, name, deviceClass }]);
  expect(hid.bondedHosts()).toEqual(kinds.map((kind) => ({ address: TV, name, kind })));
});

describe('forget', () => {
  test('succeeds once the bond is gone', async () => {
    const { hid, native } = setUpHid();
    const forgotten = hid.forget(LAPTOP);
    native.send('bondStateChanged', { address: LAPTOP, state: 'none' });
    expect(await forgotten).toBe(true);
    expect(native.removeBond).toHaveBeenCalledWith(LAPTOP);
  });

  test('fails when Android takes the order and keeps the bond', async () => {
    const { hid, native, clock } = setUpHid();
    const forgotten = hid.forget(LAPTOP);
    native.send('bondStateChanged', { address: TV, state: 'none' });
    clock.advance(FORGET_TIMEOUT_MS);
    expect(await forgotten).toBe(false);
  });

  test('never unpairs a phone', async () => {
    const { hid, native } = setUpHid();
    native.bondedDevices.mockReturnValue([{ address: LAPTOP, name: 'Phone', deviceClass: 0x020c }]);
    expect(await hid.forget(LAPTOP)).toBe(false);
    expect(native.removeBond).not.toHaveBeenCalled();
  });

  test('takes an unlisted host for gone only while the radio is on', async () => {
    const { hid, native } = setUpHid();
    expect(await hid.forget(TV)).toBe(true);
    native.isRadioOn.mockReturnValue(false);
    expect(await hid.forget(TV)).toBe(false);
  });
});
