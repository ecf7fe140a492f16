import Papa from 'papaparse';

/** A fault in a file that its author can mend. The message says where, and what is wrong. */
export class MalformedFile extends Error {
  constructor(line: number, problem: string) {
    super(`line ${line}: ${problem}`);
  }
}

export type Row = {
  line: number;
  /** A cell that must hold a finite number. */
  number: (column: string) => number;
  /** A sensor's cell. It is NaN where the cell is empty, NaN or infinite, or the file has no such column. */
  reading: (column: string) => number;
};

const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const NO_READING = /^([+-]?(nan|inf|infinity))?$/i;

type Line = { line: number; cells: string[] };

/** The rows of a CSV file with a header. It must have all of `required`, and either all or none of `optional`. */
export function readTable(text: string, required: readonly string[], optional: readonly string[] = []): Row[] {
  const [header = { line: 1, cells: [] }, ...lines] = linesOf(text);
  const names = header.cells.map((name) => name.toLowerCase());
  const wanted = optional.some((name) => names.includes(name)) ? [...required, ...optional] : required;
  for (const name of wanted) {
    if (!names.includes(name)) {
      throw new MalformedFile(header.line, `no column is named "${name}"; the header needs ${wanted.join(',')}`);
    }
    if (names.indexOf(name) !== names.lastIndexOf(name))
      throw new MalformedFile(header.line, `two columns are named "${name}"`);
  }
  return lines.map((line) => rowOf(line, names));
}

function linesOf(text: string): Line[] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: ',' });
  const lines: Line[] = [];
  let line = 1;
  for (const [index, cells] of data.entries()) {
    if (errors[0]?.row === index) throw new MalformedFile(line, errors[0].message);
    const content = cells.join('');
    if (content.trim() !== '') lines.push({ line, cells: cells.map((cell) => cell.trim()) });
    // A quoted cell can run over several lines.
    line += content.split('\n').length;
  }
  return lines;
}

function rowOf({ line, cells }: Line, names: readonly string[]): Row {
  if (cells.length !== names.length) {
    throw new MalformedFile(line, `the header has ${names.length} columns, and this row has ${cells.length}`);
  }
  const cellAt = (column: string): string => cells[names.indexOf(column)] ?? '';
  const number = (column: string): number => {
    const cell = cellAt(column);
    if (DECIMAL.test(cell) && Number.isFinite(Number(cell))) return Number(cell);
    throw new MalformedFile(line, `${column} is "${cell}", and should be a number such as -0.25`);
  };
  return { line, number, reading: (column) => (NO_READING.test(cellAt(column)) ? NaN : number(column)) };
}
