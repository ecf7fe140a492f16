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
const UNICODE_MINUS = '\u2212';
/** Sensor loggers and spreadsheets write titles and metadata above the header. */
const MAX_PREAMBLE_LINES = 100;

type Line = { line: number; cells: string[] };

/** The rows of a CSV file with a header. It must have all of `required`, and either all or none of `optional`. */
export function readTable(text: string, required: readonly string[], optional: readonly string[] = []): Row[] {
  const { lines, delimiter } = parseFromHeader(text, required);
  const [header = { line: 1, cells: [] }, ...dataLines] = lines;
  const names = header.cells.map((name) => name.toLowerCase());
  const expectedNames = optional.some((name) => names.includes(name)) ? [...required, ...optional] : required;
  for (const name of expectedNames) {
    if (!names.includes(name)) {
      throw new MalformedFile(
        header.line,
        `no column is named "${name}"; expected a header with ${expectedNames.join(',')}`,
      );
    }
    if (names.indexOf(name) !== names.lastIndexOf(name))
      throw new MalformedFile(header.line, `two columns are named "${name}"`);
  }
  // Spreadsheets delimit with semicolons in the locales that write a decimal comma.
  return dataLines.map((line) => createRow(line, names, delimiter === ';' ? ',' : '.'));
}

/** Returns the non-empty lines from the first one that names every `required` column, or all of them if none does. */
function parseFromHeader(text: string, required: readonly string[]): { lines: Line[]; delimiter: string } {
  const textLines = text.split(/\r\n?|\n/);
  const headerIndex = textLines.slice(0, MAX_PREAMBLE_LINES + 1).findIndex((textLine) => hasColumns(textLine, required));
  const startIndex = Math.max(headerIndex, 0);
  const { delimiter } = Papa.parse(textLines[startIndex] ?? '').meta;
  const { data, errors } = Papa.parse<string[]>(textLines.slice(startIndex).join('\n'), { delimiter });

  const lines: Line[] = [];
  let line = startIndex + 1;
  for (const [index, cells] of data.entries()) {
    if (errors[0]?.row === index) throw new MalformedFile(line, errors[0].message);
    const content = cells.join('');
    if (content.trim() !== '') lines.push({ line, cells: cells.map((cell) => cell.trim()) });
    // A quoted cell can run over several lines.
    line += content.split('\n').length;
  }
  return { lines, delimiter };
}

function hasColumns(textLine: string, names: readonly string[]): boolean {
  const [cells = []] = Papa.parse<string[]>(textLine).data;
  return names.every((name) => cells.some((cell) => cell.trim().toLowerCase() === name));
}

function createRow({ line, cells }: Line, names: readonly string[], decimalSeparator: string): Row {
  if (cells.length < names.length || cells.slice(names.length).some((cell) => cell !== '')) {
    throw new MalformedFile(line, `the header has ${names.length} columns, and this row has ${cells.length}`);
  }
  const cellAt = (column: string): string => cells[names.indexOf(column)] ?? '';
  const number = (column: string): number => {
    const cell = cellAt(column);
    const literal = cell.replace(decimalSeparator, '.').replace(UNICODE_MINUS, '-');
    if (DECIMAL.test(literal) && Number.isFinite(Number(literal))) return Number(literal);
    throw new MalformedFile(line, `${column} is "${cell}", and should be a number such as -0.25`);
  };
  return { line, number, reading: (column) => (NO_READING.test(cellAt(column)) ? NaN : number(column)) };
}
