import { DRAIN_MS, EXPLANATION_MS, NEW_BOND_MS } from '@/platform/hid/connection';

import { LAPTOP, setUpHid, TV } from './fakes/hidDeviceModule';

jest.mock('expo-intent-launcher', () => require('./fakes/intentLauncher'));

const REPORT = Uint8Array.of(1, 0, 0, 0);
const nameOf = (address: string) => (address === LAPTOP ? 'laptop' : 'TV');

function callLaptop() {
  const { hid, native, clock } = setUpHid();
  const heard: string[] = [];
  hid.on('refused', ({ address }) => heard.push(`${nameOf(address)} refused`));
  hid.on('connectionChanged', ({ address, status }) => heard.push(`${nameOf(address)} ${status}`));
  hid.connect(LAPTOP);
  return {
    hid,
    native,
    clock,
    heard,
    up: (address = LAPTOP) => native.send('connectionStateChanged', { address, connected: true }),
    down: (address = LAPTOP) => native.send('connectionStateChanged', { address, connected: false }),
    wait: () => clock.advance(EXPLANATION_MS),
  };
}

test('reports go out only while the chosen host is connected', () => {
  const { hid, native, up, down } = callLaptop();
  const steps = [() => up(TV), () => down(TV), up, down, up, hid.disconnect];
  const taken = steps.map((step) => {
    step();
    return hid.sendReport(1, REPORT);
  });
  expect(taken).toEqual([false, false, true, false, true, false]);
  expect(native.sendReport.mock.calls).toEqual([
    [LAPTOP, 1, REPORT],
    [LAPTOP, 1, REPORT],
  ]);
});

test('choosing a host that called us says again that it is connected, but not inside the call', () => {
  const { hid, native, heard, up, wait } = callLaptop();
  up(TV);
  expect(hid.connect(TV)).toBe(true);
  expect(heard).toEqual(['TV connected']);
  wait();
  expect(heard).toEqual(['TV connected', 'TV connected']);
  expect(native.connect).not.toHaveBeenCalledWith(TV);
});

test('a connection that is still closing is not taken for a live one', () => {
  const { hid, native, heard, up, wait } = callLaptop();
  up();
  hid.disconnect();
  hid.connect(LAPTOP);
  wait();
  expect(heard).toEqual(['laptop connected']);
  expect(native.connect).toHaveBeenCalledTimes(2);
});

test('losing the registration ends the connection, though Android may not say so', () => {
  const { native, heard, up, wait } = callLaptop();
  native.send('registrationChanged', { registered: true });
  up();
  native.send('registrationChanged', { registered: false });
  wait();
  expect(heard).toEqual(['laptop connected', 'laptop disconnected']);
});

test('losing the registration also ends a connection that was closing', () => {
  const { hid, native, heard, up } = callLaptop();
  native.send('registrationChanged', { registered: true });
  up();
  hid.disconnect();
  native.send('radioChanged', { on: false });
  expect(heard).toEqual(['laptop connected', 'laptop disconnected']);
});

describe('a hang-up straight after a report', () => {
  function hangUpAfterReport() {
    const setup = callLaptop();
    setup.up();
    setup.hid.sendReport(1, REPORT);
    setup.hid.disconnect();
    return setup;
  }

  test('gives it time to arrive, and neither sends nor calls meanwhile', () => {
    const { hid, native, clock } = hangUpAfterReport();
    clock.advance(DRAIN_MS - 1);
    expect([hid.sendReport(1, REPORT), hid.connect(TV)]).toEqual([false, false]);
    expect(native.disconnect).not.toHaveBeenCalled();
    clock.advance(1);
    expect(native.disconnect.mock.calls).toEqual([[LAPTOP]]);
    expect(hid.connect(TV)).toBe(true);
  });

  test("doesn't fall on the host's next connection", () => {
    const { native, clock, up, down } = hangUpAfterReport();
    down();
    up();
    clock.advance(DRAIN_MS);
    expect(native.disconnect).not.toHaveBeenCalled();
  });
});

test("the host's LEDs are passed on", () => {
  const { hid, native } = callLaptop();
  const listener = jest.fn();
  hid.on('ledsChanged', listener);
  native.send('ledsChanged', { address: LAPTOP, leds: 2 });
  expect(listener).toHaveBeenCalledWith({ address: LAPTOP, leds: 2 });
});

describe.each([
  ['hostAnswered', { address: LAPTOP }],
  ['keyMissing', { address: LAPTOP }],
  ['cableUnplugged', { address: LAPTOP }],
  ['bondStateChanged', { address: LAPTOP, state: 'none' }],
] as const)('a failed call with %s is a refusal', (sign, event) => {
  test.each(['before', 'after', 'before and after'])('when that comes %s the failure', (order) => {
    const { native, heard, down, wait } = callLaptop();
    if (order.includes('before')) native.send(sign, event);
    down();
    if (order.includes('after')) native.send(sign, event);
    wait();
    expect(heard).toEqual(['laptop refused', 'laptop disconnected']);
  });
});

test('an unplugged cable that names no host is put down to the one that just left', () => {
  const { native, heard, up, down, wait } = callLaptop();
  up();
  down();
  native.send('cableUnplugged', { address: null });
  wait();
  expect(heard).toEqual(['laptop connected', 'laptop refused', 'laptop disconnected']);
});

describe('it is no refusal', () => {
  test('when only another host gives signs of one', () => {
    const { native, heard, down, wait } = callLaptop();
    native.send('hostAnswered', { address: TV });
    native.send('keyMissing', { address: TV });
    down();
    wait();
    expect(heard).toEqual(['laptop disconnected']);
  });

  test('when a connection that was made drops', () => {
    const { native, heard, up, down, wait } = callLaptop();
    up();
    native.send('hostAnswered', { address: LAPTOP });
    down();
    wait();
    expect(heard).toEqual(['laptop connected', 'laptop disconnected']);
  });

  test("when our call fails because it crossed the host's", () => {
    const { native, heard, up, down, wait } = callLaptop();
    native.send('hostAnswered', { address: LAPTOP });
    down();
    up();
    wait();
    expect(heard).toEqual(['laptop connected']);
  });

  test('when the host has only just paired, though later it is', () => {
    const { hid, native, clock, heard, down, wait } = callLaptop();
    native.send('bondStateChanged', { address: LAPTOP, state: 'bonded' });
    for (const pauseMs of [0, NEW_BOND_MS]) {
      clock.advance(pauseMs);
      hid.connect(LAPTOP);
      native.send('hostAnswered', { address: LAPTOP });
      down();
      wait();
    }
    expect(heard).toEqual(['laptop disconnected', 'laptop refused', 'laptop disconnected']);
  });

  test('when we gave up the call ourselves', () => {
    const { hid, native, heard, down, wait } = callLaptop();
    native.send('hostAnswered', { address: LAPTOP });
    hid.disconnect();
    down();
    wait();
    expect(heard).toEqual(['laptop disconnected']);
  });

  test('when a call that we gave up is answered, and ends, during the next one', () => {
    const { hid, native, heard, down, wait } = callLaptop();
    hid.disconnect();
    hid.connect(LAPTOP);
    native.send('hostAnswered', { address: LAPTOP });
    down();
    wait();
    expect(heard).toEqual(['laptop disconnected']);
  });
});

test('a link that flaps is reported in order', () => {
  const { heard, up, down, wait } = callLaptop();
  up();
  down();
  up();
  wait();
  expect(heard).toEqual(['laptop connected', 'laptop disconnected', 'laptop connected']);
});
