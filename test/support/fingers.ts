import type { TouchSink } from '@wristwand/input';

import type { ManualClock } from '../standIns/ManualClock';

/** Scripts fingers on a surface. Each call returns the script, so that a gesture reads as one line. */
export function fingersOn(sink: TouchSink, clock: ManualClock) {
  const places = new Map<number, { x: number; y: number }>();
  const script = {
    down(x: number, y: number, id = 0) {
      places.set(id, { x, y });
      sink.down({ id, x, y });
      return script;
    },
    move(x: number, y: number, id = 0) {
      places.set(id, { x, y });
      sink.move({ id, x, y });
      return script;
    },
    up(id = 0) {
      sink.up({ id, x: 0, y: 0, ...places.get(id) });
      return script;
    },
    cancel() {
      sink.cancel();
      return script;
    },
    wait(ms: number) {
      clock.advance(ms);
      return script;
    },
    tap: (x: number, y: number, ms = 60) => script.down(x, y).wait(ms).up(),
  };
  return script;
}
