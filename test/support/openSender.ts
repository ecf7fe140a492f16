import { HidSender } from '@wristwand/hid';

import { ManualClock } from '../standIns/ManualClock';
import type { SentReport } from '../standIns/transcript';

/** A sender on a live link, with the reports that its radio took. Clear `radio.taking` to have them refused. */
export function openSender(clock = new ManualClock()) {
  const reports: SentReport[] = [];
  const radio = { taking: true };
  const sender = new HidSender({
    clock,
    transport: (id, bytes) => {
      if (radio.taking) reports.push({ id, bytes, at: clock.now() });
      return radio.taking;
    },
  });
  sender.open();
  return { sender, clock, reports, radio };
}
