import * as fc from 'fast-check';

import { hexOf } from '../../../test/standIns/transcript';
import { openSender } from '../../../test/support/openSender';
import {
  anythingHeld,
  busiestSecond,
  buttonChanges,
  keyboardReports,
  mediaReports,
  mouseReports,
  totalMovement,
} from '../../../test/support/readReports';
import { BUTTON, KEY, MEDIA_KEY, REPORT_DESCRIPTOR } from '../src';

const asLines = (reports) => reports.map(({ id, bytes }) => `${id} ${hexOf(bytes)}`);

describe('the wire format', () => {
  test('the descriptor never changes, as paired hosts have cached it', () => {
    expect(hexOf(REPORT_DESCRIPTOR)).toBe(
      '05010902a10185010901a100050919012903150025017501950381029505810305010930093109381581257f750895038106c0c0' +
        '05010906a1018502050719e029e7150025017501950881027508950181031900296525659506810005081901290525017501950591' +
        '0295039103c0050c0901a101850319002aff03150026ff03751095018100c0',
    );
  });

  test('each report has its documented bytes', () => {
    const { sender, reports } = openSender();
    sender.press(BUTTON.right);
    sender.move(5, -3);
    sender.scroll(-1);
    sender.holdKeys([KEY.up, KEY.right], 2);
    sender.tapMediaKey(MEDIA_KEY.back);
    expect(asLines(reports)).toEqual(['1 02000000', '1 0205fd00', '1 020000ff', '2 0200524f00000000', '3 2402']);
  });

  test('nothing is sent without movement or change', () => {
    const { sender, reports, clock } = openSender();
    sender.move(0, 0);
    sender.scroll(0);
    sender.release(BUTTON.left);
    sender.holdKeys([]);
    sender.releaseAll();
    expect([reports, clock.pendingTimers]).toEqual([[], 0]);
  });

  test('no more than six keys are down', () => {
    const { sender, reports } = openSender();
    sender.holdKeys([4, 5, 6, 7, 8, 9, 10]);
    expect(keyboardReports(reports)[0].keys).toEqual([4, 5, 6, 7, 8, 9]);
  });
});

describe.each([100, 50] as const)('at %i reports a second', (rate) => {
  const open = () => {
    const rig = openSender();
    rig.sender.setRate(rate);
    return rig;
  };

  test('each sample at that rate leaves in its own tick', () => {
    const { sender, clock, reports } = open();
    for (let sample = 0; sample < 500; sample += 1) {
      clock.advanceTo((sample / rate) * 1000);
      sender.move(1, 0);
      expect(reports).toHaveLength(sample + 1);
    }
  });

  test('samples are back in their own tick soon after a click', () => {
    const { sender, clock, reports } = open();
    let late = 0;
    for (let sample = 0; sample < 5 * rate; sample += 1) {
      if (sample === 2 * rate) {
        clock.advance(3);
        sender.click(BUTTON.left);
      }
      clock.advanceTo((sample / rate) * 1000);
      sender.move(1, 0);
      if (totalMovement(reports).x !== sample + 1) late += 1;
    }
    expect(late).toBeLessThan(10);
  });

  test('a faster source is merged evenly, with nothing lost', () => {
    const { sender, clock, reports } = open();
    for (let sample = 0; sample < 1000; sample += 1) {
      clock.advance(3.5);
      sender.move(2, -1);
    }
    clock.advance(100);
    const gaps = reports.slice(1).map(({ at }, index) => at - reports[index].at);
    expect(totalMovement(reports)).toEqual({ x: 2000, y: -1000, wheel: 0 });
    expect(busiestSecond(reports)).toBe(rate);
    expect(Math.max(...gaps)).toBeLessThan(3500 / rate);
  });

  test('a large move is split along a straight line', () => {
    const { sender, clock, reports } = open();
    sender.move(-300, 150);
    clock.advance(100);
    expect(mouseReports(reports).map(({ dx, dy }) => [dx, dy])).toEqual([
      [-127, 64],
      [-127, 63],
      [-46, 23],
    ]);
  });

  test('the pointer stops about 200 ms after a flick, however hard', () => {
    const { sender, clock, reports } = open();
    sender.move(1e6, 5e5);
    clock.advance(5000);
    const { x, y } = totalMovement(reports);
    expect(reports.at(-1).at).toBeLessThanOrEqual(220);
    expect(x / y).toBeCloseTo(2, 2);
  });

  test('under any load the cap holds, and no button change is dropped or overtakes movement', () => {
    const action = fc.record({
      kind: fc.constantFrom('move', 'move', 'move', 'scroll', 'toggle'),
      dx: fc.integer({ min: -9, max: 9 }),
      wait: fc.nat(12),
    });
    fc.assert(
      fc.property(fc.array(action, { minLength: 200, maxLength: 300 }), (actions) => {
        const { sender, clock, reports } = open();
        const expected = [];
        let x = 0;
        for (const { kind, dx, wait } of actions) {
          if (kind === 'scroll') sender.scroll(1);
          if (kind === 'move') sender.move(dx, 0);
          if (kind === 'move') x += dx;
          if (kind === 'toggle') sender.setHold(expected.push({ x, buttons: 1 - (expected.length % 2) }) % 2 === 1);
          clock.advance(wait);
        }
        clock.advance(5000);
        expect(buttonChanges(reports)).toMatchObject(expected);
        expect(busiestSecond(reports)).toBeLessThanOrEqual(rate);
      }),
      { numRuns: 40 },
    );
  });

  test('releasing in the middle of a fast drag is immediate and within the cap', () => {
    for (let samples = 990; samples < 1030; samples += 1) {
      const { sender, clock, reports } = open();
      sender.press(BUTTON.left);
      for (let sample = 0; sample < samples; sample += 1) {
        clock.advance(1);
        sender.move(1, 0);
      }
      sender.releaseAll();
      expect(anythingHeld(reports)).toBe(false);
      expect(busiestSecond(reports)).toBeLessThanOrEqual(rate);
    }
  });
});

describe('generated presses', () => {
  test('a click stays down 40 ms, and movement waits for its release', () => {
    const { sender, clock, reports } = openSender();
    sender.click(BUTTON.left);
    sender.move(9, 0);
    clock.advance(100);
    expect(buttonChanges(reports)).toEqual([
      { at: 0, buttons: 1, x: 0, y: 0 },
      { at: 40, buttons: 0, x: 0, y: 0 },
    ]);
    expect(totalMovement(reports).x).toBe(9);
  });

  test('quick taps of one key each get their own press', () => {
    const { sender, clock, reports } = openSender();
    sender.tapMediaKey(MEDIA_KEY.volumeUp);
    sender.tapMediaKey(MEDIA_KEY.volumeUp);
    clock.advance(200);
    expect(mediaReports(reports).map(({ at, usage }) => `${at}:${usage}`)).toEqual(['0:233', '40:0', '50:233', '90:0']);
  });

  test('a spun crown stops changing the volume about a second later', () => {
    const { sender, clock, reports } = openSender();
    for (let detent = 0; detent < 500; detent += 1) sender.tapMediaKey(MEDIA_KEY.volumeUp);
    clock.advance(60_000);
    expect(reports.at(-1).at).toBeLessThan(1100);
  });

  test('Hold outlasts a click and a release of the left button', () => {
    const { sender, clock, reports } = openSender();
    sender.setHold(true);
    sender.click(BUTTON.left);
    sender.release(BUTTON.left);
    sender.click(BUTTON.right);
    clock.advance(100);
    expect(buttonChanges(reports).map(({ buttons }) => buttons)).toEqual([1, 3, 1]);
  });
});

describe('a failing link', () => {
  const allDown = () => {
    const rig = openSender();
    rig.sender.press(BUTTON.left);
    rig.sender.holdKeys([KEY.up]);
    rig.sender.tapMediaKey(MEDIA_KEY.mute);
    return rig;
  };

  test('input while it is down is dropped, and all is released when it is back', () => {
    const { sender, clock, reports } = allDown();
    sender.close();
    sender.move(50, 50);
    sender.click(BUTTON.right);
    sender.tapKey(KEY.enter);
    expect(clock.pendingTimers).toBe(0);
    sender.open();
    clock.advance(1000);
    expect(asLines(reports.slice(3))).toEqual(['1 00000000', '2 0000000000000000', '3 0000']);
  });

  test('a release that the radio refused is offered until it is taken', () => {
    const { sender, clock, reports, radio } = allDown();
    radio.taking = false;
    sender.releaseAll();
    clock.advance(500);
    expect(anythingHeld(reports)).toBe(true);
    radio.taking = true;
    clock.advance(20);
    expect([anythingHeld(reports), clock.pendingTimers]).toEqual([false, 0]);
  });

  test('movement that the radio refused does not arrive later', () => {
    const { sender, clock, reports, radio } = openSender();
    radio.taking = false;
    sender.move(900, 0);
    radio.taking = true;
    clock.advance(1000);
    expect(totalMovement(reports).x).toBe(0);
  });
});
