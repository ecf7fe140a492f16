import type { MotionSample } from '@wristwand/input';

import { MalformedFile, readTable } from './readTable';

/**
 * Reads a CSV recording with the columns t,gx,gy,gz and, where an accelerometer was fitted, ax,ay,az. Odd timestamps
 * and missing readings are kept, since real sensors give them. A malformed file throws, naming the line.
 */
export function readTrace(text: string): MotionSample[] {
  const rows = readTable(text, ['t', 'gx', 'gy', 'gz'], ['ax', 'ay', 'az']);
  if (rows.length === 0) throw new MalformedFile(2, 'no samples follow the header');
  return rows.map(({ number, reading }) => ({
    t: number('t'),
    gx: reading('gx'),
    gy: reading('gy'),
    gz: reading('gz'),
    ax: reading('ax'),
    ay: reading('ay'),
    az: reading('az'),
  }));
}
