import type { SentReport } from '../standIns/transcript';

const withId = (reports: readonly SentReport[], wanted: number) => reports.filter(({ id }) => id === wanted);

export function mouseReports(reports: readonly SentReport[]) {
  return withId(reports, 1).map(({ bytes, at }) => {
    const [buttons = 0, dx = 0, dy = 0, wheel = 0] = Int8Array.from(bytes);
    return { at, buttons, dx, dy, wheel };
  });
}

export function keyboardReports(reports: readonly SentReport[]) {
  return withId(reports, 2).map(({ bytes, at }) => ({
    at,
    modifiers: bytes[0],
    keys: Array.from(bytes.slice(2)).filter(Boolean),
  }));
}

export function mediaReports(reports: readonly SentReport[]) {
  return withId(reports, 3).map(({ bytes: [low = 0, high = 0], at }) => ({ at, usage: low + 256 * high }));
}

export function totalMovement(reports: readonly SentReport[]) {
  const total = { x: 0, y: 0, wheel: 0 };
  for (const { dx, dy, wheel } of mouseReports(reports)) {
    total.x += dx;
    total.y += dy;
    total.wheel += wheel;
  }
  return total;
}

/** Each change of the buttons, with where the pointer was when it came. */
export function buttonChanges(reports: readonly SentReport[]) {
  const changes: { at: number; buttons: number; x: number; y: number }[] = [];
  let [x, y] = [0, 0];
  for (const { at, buttons, dx, dy } of mouseReports(reports)) {
    x += dx;
    y += dy;
    if (buttons !== (changes.at(-1)?.buttons ?? 0)) changes.push({ at, buttons, x, y });
  }
  return changes;
}

/** Whether a host that got these reports is left with a button, modifier or key down. */
export function anythingHeld(reports: readonly SentReport[]) {
  const keysDown = [2, 3].some((id) => withId(reports, id).at(-1)?.bytes.some(Boolean));
  return keysDown || Boolean(mouseReports(reports).at(-1)?.buttons);
}

/** The most mouse reports in any sliding second. */
export function busiestSecond(reports: readonly SentReport[]) {
  const times = withId(reports, 1).map(({ at }) => at);
  let [first, most] = [0, 0];
  for (const [last, time] of times.entries()) {
    while (time - (times[first] ?? time) > 999.999) first += 1;
    most = Math.max(most, last - first + 1);
  }
  return most;
}
