/** A report as the app gave it to the radio. `at` is in milliseconds. */
export type SentReport = { id: number; bytes: Uint8Array; at: number };

export function hexOf(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Rounds through whole microseconds, so that two times exactly a second apart also print a second apart. */
function secondsOf(ms: number): string {
  return (Math.round(Math.round(ms * 1000) / 100) / 10_000).toFixed(4);
}

export function formatTranscript(descriptor: Uint8Array, reports: readonly SentReport[]): string {
  const lines = reports.map(({ id, bytes, at }) => `report ${id} ${hexOf(bytes)} # t=${secondsOf(at)}\n`);
  return `descriptor ${hexOf(descriptor)}\n${lines.join('')}`;
}
