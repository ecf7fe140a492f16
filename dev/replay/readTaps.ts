import type { Tap } from '../../test/standIns/playTrace';
import { MalformedFile, readTable } from './readTable';

/** Reads a CSV file with the columns down,up. A malformed file throws, naming the line. */
export function readTaps(text: string): Tap[] {
  let lastUp = -Infinity;
  return readTable(text, ['down', 'up']).map(({ line, number }) => {
    const [down, up] = [number('down'), number('up')];
    if (up < down) throw new MalformedFile(line, `the touch ends at ${up} s, before it starts at ${down} s`);
    if (down < lastUp)
      throw new MalformedFile(line, `the touch starts at ${down} s, before the last one ends at ${lastUp} s`);
    lastUp = up;
    return { down, up };
  });
}
