import type { SentReport } from '../../standIns/transcript';
import { buttonChanges, keyboardReports, mediaReports } from '../../support/readReports';

/** The button bitmask after each change. A left click is `[1, 0]`. */
export function getButtonSequence(reports: SentReport[]) {
  return buttonChanges(reports).map(({ buttons }) => buttons);
}

/** The pressed key codes in each keyboard report. */
export function getKeySequence(reports: SentReport[]) {
  return keyboardReports(reports).map(({ keys }) => keys);
}

/** The consumer usage in each media report. */
export function getMediaSequence(reports: SentReport[]) {
  return mediaReports(reports).map(({ usage }) => usage);
}
