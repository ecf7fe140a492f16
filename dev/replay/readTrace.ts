import type { MotionSample } from '@wristwand/input';

import { MalformedFile, readTable, type Row } from './readTable';

const GYRO_COLUMNS = ['gx', 'gy', 'gz'];
const ACCELEROMETER_COLUMNS = ['ax', 'ay', 'az'];
/** Fewer sample intervals than this could all be gaps, so they say nothing about the unit of `t`. */
const MIN_INTERVAL_COUNT = 10;

/**
 * Reads a CSV recording with the columns t,gx,gy,gz and, where an accelerometer was fitted, ax,ay,az. Odd timestamps
 * and missing readings are kept, since real sensors give them. A malformed file throws, naming the line.
 */
export function readTrace(text: string): MotionSample[] {
  const rows = readTable(text, ['t', ...GYRO_COLUMNS], ACCELEROMETER_COLUMNS);
  const [firstRow] = rows;
  if (!firstRow) throw new MalformedFile(2, 'no samples follow the header');
  const problem = findEmptyAxis(rows, GYRO_COLUMNS) ?? findEmptyAxis(rows, ACCELEROMETER_COLUMNS) ?? findWrongTimeUnit(rows);
  if (problem) throw new MalformedFile(firstRow.line, problem);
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

/** One axis with no readings would silently invalidate every reading of its sensor. */
function findEmptyAxis(rows: readonly Row[], columns: readonly string[]): string | null {
  const emptyColumns = columns.filter((column) => rows.every(({ reading }) => Number.isNaN(reading(column))));
  if (emptyColumns.length === 0 || emptyColumns.length === columns.length) return null;
  return `no row has a value for ${emptyColumns.join(',')}; expected all of ${columns.join(',')}`;
}

/** Android's own timestamps are in nanoseconds, and many loggers write milliseconds. */
function findWrongTimeUnit(rows: readonly Row[]): string | null {
  const times = rows.map(({ number }) => number('t'));
  const intervals = times.map((t, index) => t - (times[index - 1] ?? t)).filter((interval) => interval > 0);
  if (intervals.length < MIN_INTERVAL_COUNT || intervals.some((interval) => interval < 1)) return null;
  return `t advances by ${intervals[0]} between samples; expected seconds, such as 0.01`;
}
