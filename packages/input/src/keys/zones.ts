import { KEY } from '@wristwand/hid';

import type { ScreenPoint, ScreenSize } from '../touch';

/** The share of the screen's width or height that an edge zone takes. */
export const EDGE_SHARE = 0.3;

/** A touch keeps its zone until it is this far past the border, so that jitter there does not repeat the key. */
const HYSTERESIS_DP = 4;

export type Band = -1 | 0 | 1;

/** One of nine. Column -1 is the left edge, row -1 the top edge, and both at 0 the centre. */
export type Zone = { column: Band; row: Band };

function bandOf(position: number, length: number): Band {
  if (position < length * EDGE_SHARE) return -1;
  return length - position < length * EDGE_SHARE ? 1 : 0;
}

export function zoneAt(point: ScreenPoint, size: ScreenSize): Zone {
  return { column: bandOf(point.x, size.width), row: bandOf(point.y, size.height) };
}

function getBandAfterMove(currentBand: Band, position: number, length: number): Band {
  const nearbyBands = [bandOf(position - HYSTERESIS_DP, length), bandOf(position + HYSTERESIS_DP, length)];
  return nearbyBands.includes(currentBand) ? currentBand : bandOf(position, length);
}

export function getZoneAfterMove({ column, row }: Zone, point: ScreenPoint, size: ScreenSize): Zone {
  return { column: getBandAfterMove(column, point.x, size.width), row: getBandAfterMove(row, point.y, size.height) };
}

export function sameZone(a: Zone, b: Zone): boolean {
  return a.column === b.column && a.row === b.row;
}

export function arrowsOf({ column, row }: Zone, diagonals: boolean): number[] {
  const arrows: number[] = [];
  if (row !== 0) arrows.push(row < 0 ? KEY.up : KEY.down);
  if (column !== 0) arrows.push(column < 0 ? KEY.left : KEY.right);
  return arrows.length === 2 && !diagonals ? [] : arrows;
}
