import { REPORT_DESCRIPTOR } from '@wristwand/hid';

import { PROFILE_TIMEOUT_MS, REGISTER_AGAIN_MS, REGISTER_TIMEOUT_MS, UNREGISTER_MS } from '@/platform/hid/registration';

import { setUpHid } from './fakes/hidDeviceModule';
import { settle } from './fakes/nativeEvents';

jest.mock('expo-intent-launcher', () => require('./fakes/intentLauncher'));

async function startRegistering({ hid, native }: ReturnType<typeof setUpHid>) {
  const registered = hid.register(REPORT_DESCRIPTOR);
  native.send('profileChanged', { available: true });
  await settle();
  return { registered };
}

describe('isSupported', () => {
  test.each(['hasRadio', 'openProfile'] as const)('is false when %s is', async (call) => {
    const { hid, native } = setUpHid();
    native[call].mockReturnValue(false);
    expect(await hid.isSupported()).toBe(false);
  });

  test("doesn't look for the profile without permission, or with the radio off", async () => {
    const { hid, native, hasPermission } = setUpHid();
    hasPermission.mockResolvedValueOnce(false);
    expect(await hid.isSupported()).toBe(true);
    native.isRadioOn.mockReturnValue(false);
    expect(await hid.isSupported()).toBe(true);
    expect(native.openProfile).not.toHaveBeenCalled();
  });

  test('is false when the profile never answers, and true if it does on a retry', async () => {
    const { hid, native, clock } = setUpHid();
    const first = hid.isSupported();
    await settle();
    clock.advance(PROFILE_TIMEOUT_MS);
    expect(await first).toBe(false);

    const second = hid.isSupported();
    await settle();
    native.send('profileChanged', { available: true });
    expect(await second).toBe(true);
    expect(clock.pendingTimers).toBe(0);
  });

  test('stays true when the radio goes off during the wait', async () => {
    const { hid, native, clock } = setUpHid();
    const supported = hid.isSupported();
    await settle();
    native.isRadioOn.mockReturnValue(false);
    clock.advance(PROFILE_TIMEOUT_MS);
    expect(await supported).toBe(true);
  });
});

describe('register', () => {
  test('claims the profile once, however often it is called', async () => {
    const setup = setUpHid();
    const { hid, native } = setup;
    const { registered } = await startRegistering(setup);
    const meanwhile = hid.register(REPORT_DESCRIPTOR);
    native.send('registrationChanged', { registered: true });
    expect(await Promise.all([registered, meanwhile, hid.register(REPORT_DESCRIPTOR)])).toEqual([true, true, true]);
    expect(native.registerApp.mock.calls).toEqual([[REPORT_DESCRIPTOR]]);
  });

  test('without a confirmation the profile is busy, not unsupported', async () => {
    const setup = setUpHid();
    const { registered } = await startRegistering(setup);
    setup.clock.advance(REGISTER_TIMEOUT_MS);
    expect(await registered).toBe(false);
    expect(await setup.hid.isSupported()).toBe(true);
  });

  test('repeats an order that Android would not take', async () => {
    const setup = setUpHid();
    const { native, clock } = setup;
    native.registerApp.mockReturnValueOnce(false);
    const { registered } = await startRegistering(setup);
    clock.advance(3 * REGISTER_AGAIN_MS);
    expect(native.registerApp).toHaveBeenCalledTimes(2);
    native.send('registrationChanged', { registered: true });
    expect(await registered).toBe(true);
  });

  test('stops repeating it when the time is up', async () => {
    const setup = setUpHid();
    setup.native.registerApp.mockReturnValue(false);
    const { registered } = await startRegistering(setup);
    setup.clock.advance(REGISTER_TIMEOUT_MS);
    expect(await registered).toBe(false);
    expect(setup.clock.pendingTimers).toBe(0);
  });

  test.each([
    ['during it', REGISTER_TIMEOUT_MS - 1],
    ['long after it', 60_000],
  ])('a claim that fails while the app is hidden is made again on a return %s', async (_, hiddenMs) => {
    const setup = setUpHid();
    const { native, watch, clock } = setup;
    watch.setVisible(false);
    const { registered } = await startRegistering(setup);
    clock.advance(hiddenMs);
    await settle();
    expect(native.registerApp).toHaveBeenCalledTimes(1);
    watch.setVisible(true);
    clock.advance(1);
    await settle();
    expect(native.registerApp).toHaveBeenCalledTimes(2);
    native.send('registrationChanged', { registered: true });
    expect(await registered).toBe(true);
  });

  test("lets a stale registration end first, and doesn't report that as a loss", async () => {
    const setup = setUpHid();
    const { hid, native, clock } = setup;
    const onLost = jest.fn();
    hid.on('registrationLost', onLost);
    native.unregisterApp.mockReturnValue(true);
    const { registered } = await startRegistering(setup);
    expect(native.registerApp).not.toHaveBeenCalled();
    clock.advance(UNREGISTER_MS);
    await settle();
    native.send('registrationChanged', { registered: false });
    native.send('registrationChanged', { registered: true });
    expect(await registered).toBe(true);
    expect(onLost).not.toHaveBeenCalled();
  });

  test('is lost once when the radio goes off, and can be had again', async () => {
    const setup = setUpHid();
    const { hid, native } = setup;
    const heard: string[] = [];
    for (const name of ['radioChanged', 'registrationLost'] as const) hid.on(name, () => heard.push(name));
    await startRegistering(setup);
    native.send('registrationChanged', { registered: true });
    await settle();

    native.send('radioChanged', { on: false });
    native.send('registrationChanged', { registered: false });
    native.send('profileChanged', { available: false });
    expect(heard).toEqual(['radioChanged', 'registrationLost']);

    await startRegistering(setup);
    expect(native.openProfile).toHaveBeenCalledTimes(2);
    expect(native.registerApp).toHaveBeenCalledTimes(2);
  });
});
