import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { WEAR_MODES } from '@wristwand/input';

import { formatTranscript } from '../../test/standIns/transcript';
import { readTaps } from './readTaps';
import { readTrace } from './readTrace';
import { replay } from './replay';

const USAGE = `Usage: npm run -s replay -- TRACE.csv --wear ${WEAR_MODES.join('|')} [--stabilise] [--reduced] [--taps TAPS.csv]

Runs a sensor recording through the app, and prints the HID reports that it sends.

  TRACE.csv    columns t,gx,gy,gz and optionally ax,ay,az: s, rad/s and m/s², on Android's axes
  --wear       how the device was worn
  --stabilise  turn Stabilise on
  --reduced    turn Reduced data rate on
  --taps       columns down,up: touches on the Left button, in seconds on the trace's clock`;

const OPTIONS = {
  wear: { type: 'string' },
  stabilise: { type: 'boolean', default: false },
  reduced: { type: 'boolean', default: false },
  taps: { type: 'string' },
  help: { type: 'boolean', short: 'h' },
} as const;

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Returns what the command prints. Paths are relative to `folder`. */
export async function runReplayCommand(args: string[], folder: string): Promise<string> {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  if (values.help) return `${USAGE}\n`;
  const [trace, ...others] = positionals;
  const wearMode = WEAR_MODES.find((mode) => mode === values.wear);
  if (trace === undefined || others.length > 0) throw new Error(`Name one trace.\n\n${USAGE}`);
  if (!wearMode) throw new Error(`--wear must be one of ${WEAR_MODES.join(', ')}.\n\n${USAGE}`);

  function load<Content>(path: string, read: (text: string) => Content): Content {
    try {
      return read(readFileSync(resolve(folder, path), 'utf8'));
    } catch (error) {
      throw new Error(`${path}: ${messageOf(error)}`, { cause: error });
    }
  }

  const samples = load(trace, readTrace);
  const taps = values.taps === undefined ? [] : load(values.taps, readTaps);
  const startSeconds = samples[0]?.t ?? 0;
  // The replay clock starts at 0, so it shifts such a trace, and the taps would no longer line up.
  if (taps.length > 0 && startSeconds < 0) throw new Error(`${trace}: t starts at ${startSeconds}; --taps needs t >= 0`);
  const { descriptor, reports } = await replay(
    samples,
    { wearMode, stabilize: values.stabilise, reducedRate: values.reduced },
    taps,
  );
  return formatTranscript(descriptor, reports);
}
