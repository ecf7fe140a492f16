import * as fc from 'fast-check';

import type { AirEvent, AirTarget } from '../../src';
import { anythingHeld, createFixture, type Fixture } from './fixture';

const coordinate = fc.constantFrom(100, 105, 40, 160);
const touchEvent = fc.record({
  target: fc.constantFrom<AirTarget>('left', 'right', 'pause', 'scroll', 'background'),
  action: fc.constantFrom('down', 'down', 'move', 'up', 'cancel'),
  finger: fc.record({ id: fc.nat(1), x: coordinate, y: coordinate }),
  delayMs: fc.constantFrom(0, 60, 400),
});

/** Runs `assertState` after each of many random touch sequences that end with `air.cancel()`. */
function assertAfterCancel(assertState: (fixture: Fixture, cancelEvents: AirEvent[]) => void) {
  fc.assert(
    fc.property(fc.array(touchEvent, { maxLength: 30, size: 'max' }), fc.boolean(), (touchEvents, slides) => {
      const fixture = createFixture({ slides });
      for (const { target, action, finger, delayMs } of touchEvents) {
        fixture.air.touchesOn(target)[action](finger);
        fixture.clock.advance(delayMs);
      }
      const eventCount = fixture.events.length;
      fixture.air.cancel();
      fixture.clock.advance(2000);
      assertState(fixture, fixture.events.slice(eventCount));
    }),
  );
}

describe('cancelling after any touch sequence', () => {
  it('leaves no button or key down', () => {
    assertAfterCancel(({ reports }) => expect(anythingHeld(reports)).toBe(false));
  });

  it('leaves no timer pending', () => {
    assertAfterCancel(({ clock }) => expect(clock.pendingTimers).toBe(0));
  });

  it('triggers no click, swipe or Pause', () => {
    assertAfterCancel((_, cancelEvents) => {
      for (const event of cancelEvents) {
        expect(event).toMatchObject(event.type === 'touched' ? { down: false } : { type: 'swiped', direction: null });
      }
    });
  });

  it('leaves no control highlighted', () => {
    assertAfterCancel(({ events }) => {
      const highlightEvents = events.filter((event) => event.type === 'touched');
      const downCount = highlightEvents.filter(({ down }) => down).length;
      expect(highlightEvents).toHaveLength(2 * downCount);
    });
  });

  it('leaves no drawer partly open', () => {
    assertAfterCancel(({ events }) => {
      const lastSwipeEvent = events.findLast(({ type }) => type === 'pulled' || type === 'swiped');
      expect(lastSwipeEvent?.type).not.toBe('pulled');
    });
  });
});
