import { KEY, type Clock, type HidSender } from '@wristwand/hid';

import type { Finger, ScreenSize, TouchSink } from '../touch';
import { CentreGestures, type CentreEvent, type CentreKey } from './CentreGestures';
import { arrowsOf, getZoneAfterMove, sameZone, zoneAt, type Zone } from './zones';

export type CursorKeysEvent = CentreEvent | { type: 'zones'; lit: readonly Zone[]; pressed: boolean };

type CursorKeysOptions = { sender: HidSender; clock: Clock; onEvent: (event: CursorKeysEvent) => void };

/** A finger's role is fixed where it lands: from an edge it holds arrows, and from the centre it makes a gesture. */
export class CursorKeys implements TouchSink {
  diagonals = false;

  private size: ScreenSize = { width: 0, height: 0 };
  private readonly edgeFingers = new Map<number, Zone>();
  private readonly centre: CentreGestures;

  constructor(private readonly options: CursorKeysOptions) {
    this.centre = new CentreGestures(options.clock, (event) => {
      if (event.type === 'key') this.tapKey(event.key);
      else options.onEvent(event);
    });
  }

  setSize(size: ScreenSize): void {
    this.size = size;
  }

  tapKey(key: CentreKey): void {
    this.options.sender.tapKey(KEY[key]);
    this.options.onEvent({ type: 'key', key });
  }

  down(finger: Finger): void {
    const zone = zoneAt(finger, this.size);
    if (zone.column !== 0 || zone.row !== 0) return this.place(finger, zone);
    // A finger can land twice only if its lift was lost.
    if (this.edgeFingers.delete(finger.id)) this.holdArrows(false);
    this.centre.down(finger);
  }

  move(finger: Finger): void {
    const before = this.edgeFingers.get(finger.id);
    if (!before) return this.centre.move(finger);
    const zone = getZoneAfterMove(before, finger, this.size);
    if (!sameZone(zone, before)) this.place(finger, zone);
  }

  up(finger: Finger): void {
    if (this.edgeFingers.delete(finger.id)) this.holdArrows(false);
    else this.centre.up(finger);
  }

  cancel(): void {
    this.centre.cancel();
    if (this.edgeFingers.size === 0) return;
    this.edgeFingers.clear();
    this.holdArrows(false);
  }

  private place(finger: Finger, zone: Zone): void {
    this.edgeFingers.set(finger.id, zone);
    this.holdArrows(arrowsOf(zone, this.diagonals).length > 0);
  }

  private holdArrows(pressed: boolean): void {
    const lit = [...this.edgeFingers.values()].filter((zone) => arrowsOf(zone, this.diagonals).length > 0);
    this.options.sender.holdKeys([...new Set(lit.flatMap((zone) => arrowsOf(zone, this.diagonals)))]);
    this.options.onEvent({ type: 'zones', lit, pressed });
  }
}
