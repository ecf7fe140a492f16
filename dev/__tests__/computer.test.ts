import { KEY, MEDIA_KEY, REPORT_DESCRIPTOR } from '@wristwand/hid';

import { startConnectedSession } from '../../test/standIns/connectedSession';
import { ManualClock } from '../../test/standIns/ManualClock';
import { Computer, LOG_LENGTH } from '../computer/Computer';

/** A desktop of 400 by 200 pixels, with the folder in its middle. */
function setUp() {
  const clock = new ManualClock();
  const computer = new Computer(clock);
  const leds: number[] = [];
  computer.attach(REPORT_DESCRIPTOR, (report) => leds.push(...report));
  computer.mouse.moveOnto({
    size: () => ({ width: 400, height: 200 }),
    targetAt: ({ x, y }) => (Math.hypot(x, y) < 20 ? 'folder' : null),
  });
  const mouse = (buttons: number, dx = 0, dy = 0, wheel = 0) => computer.receive(1, Uint8Array.of(buttons, dx, dy, wheel));
  const keys = (first = 0, second = 0, modifiers = 0) =>
    computer.receive(2, Uint8Array.of(modifiers, 0, first, second, 0, 0, 0, 0));
  const click = () => {
    mouse(1);
    mouse(0);
  };
  const media = (...usages: number[]) => {
    for (const usage of usages.flatMap((each) => [each, 0])) computer.receive(3, Uint8Array.of(usage, usage >> 8));
  };
  const { state, positions } = computer.desktop;
  return { clock, computer, leds, mouse, click, keys, media, state: state.getState, positions: positions.getState };
}

describe('the simulated computer', () => {
  it('keeps the pointer on the desktop, and changes nothing that React draws to move it', () => {
    const { computer, mouse, state, positions } = setUp();
    const before = state();
    for (let report = 0; report < 500; report += 1) mouse(0, 127, -127);
    expect(positions().pointer).toEqual({ x: 200, y: -100 });
    expect(state()).toBe(before);
    expect(computer.log.getState().lines).toHaveLength(LOG_LENGTH);
  });

  it('drags the folder only while the button is down', () => {
    const { mouse, positions } = setUp();
    mouse(1);
    mouse(1, 100, 50);
    mouse(0);
    mouse(0, 100, 50);
    expect(positions().folder).toEqual({ x: 40, y: 20 });
  });

  it.each([
    [500, 10, 'open'],
    [501, 0, 'selected'],
    [100, 11, 'selected'],
  ])('after two clicks %i ms and %i counts apart, has the folder %s', (ms, counts, folder) => {
    const { clock, mouse, click, state } = setUp();
    click();
    clock.advance(ms);
    mouse(0, counts);
    click();
    expect(state().folder).toBe(folder);
  });

  it('closes the menu and then the folder, with Escape or Back', () => {
    const { mouse, click, keys, media, state } = setUp();
    click();
    click();
    mouse(2);
    expect(state().menu).toEqual({ x: 0, y: 0 });
    keys(KEY.escape);
    expect(state()).toMatchObject({ menu: null, folder: 'open' });
    media(MEDIA_KEY.back);
    expect(state().folder).toBe('shut');
  });

  it('repeats a held key, and lets go of it when the device leaves', () => {
    const { clock, computer, keys, state } = setUp();
    keys(KEY.right);
    clock.advance(499);
    expect(state().slide).toBe(1);
    clock.advance(101);
    expect(state().slide).toBe(3);
    computer.detach();
    expect(state().held).toEqual([]);
    expect(clock.pendingTimers).toBe(0);
  });

  it.each([
    [0, -1, [KEY.up]],
    [1, -1, [KEY.up, KEY.right]],
    [1, 0, [KEY.right]],
    [1, 1, [KEY.down, KEY.right]],
    [0, 1, [KEY.down]],
    [-1, 1, [KEY.down, KEY.left]],
    [-1, 0, [KEY.left]],
    [-1, -1, [KEY.up, KEY.left]],
  ])('walks towards (%i, %i) while the arrows are held', (across, down, arrows) => {
    const { clock, keys, positions } = setUp();
    keys(...arrows);
    clock.advance(990);
    keys();
    clock.advance(1000);
    const { x, y } = positions().walker;
    expect([Math.sign(x), Math.sign(y)]).toEqual([across, down]);
    expect(Math.hypot(x, y)).toBeCloseTo(100);
  });

  it('lights Caps Lock, which reverses Shift for letters only', () => {
    const { keys, leds, state } = setUp();
    const [a, b, one, shift] = [0x04, 0x05, 0x1e, 0b10];
    for (const key of [KEY.capsLock, a, one]) keys(key);
    keys(b, 0, shift);
    keys(KEY.capsLock);
    expect(state().text).toBe('A1b');
    expect(leds).toEqual([0, 0b10, 0]);

    keys(KEY.backspace);
    keys(KEY.enter);
    expect(state()).toMatchObject({ text: '', searched: 'A1' });
  });

  it('obeys the media keys', () => {
    const { keys, media, state } = setUp();
    const { playPause, next, previous, volumeUp, volumeDown, mute, home } = MEDIA_KEY;
    keys(KEY.right);
    media(playPause, next, next, previous, volumeUp, volumeUp, volumeDown, mute, home);
    expect(state()).toMatchObject({ playing: true, track: 1, volume: 55, muted: true, slide: 0 });
  });

  it('reads every printable character back from the app', async () => {
    const { computer, state } = setUp();
    const { session, platform, clock } = await startConnectedSession({ mode: 'keyboard' });
    platform.hid.air.on('report', ({ id, bytes }) => computer.receive(id, bytes));
    const text = String.fromCharCode(9, ...Array.from({ length: 95 }, (_, index) => 32 + index));
    session.controls.composer.setText(text);
    session.controls.composer.send();
    clock.advance(5000);
    expect(state().text).toBe(text);
  });
});
