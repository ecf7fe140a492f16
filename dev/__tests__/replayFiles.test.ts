import { readTaps } from '../replay/readTaps';
import { readTrace } from '../replay/readTrace';

const HEADER = 't,gx,gy,gz,ax,ay,az';
const ROW = '0.5,1,2,3,4,5,-6';

describe('a trace', () => {
  it.each([
    ['in the documented format', `${HEADER}\n${ROW}\n`],
    ['with a byte order mark and CRLF', `\uFEFF${HEADER}\r\n${ROW}\r\n`],
    ['with mixed line endings', `\r\n${HEADER}\n${ROW}\r\n`],
    ['with semicolons', `${HEADER}\n${ROW}\n`.replaceAll(',', ';')],
    ['with semicolons and decimal commas', 't;gx;gy;gz;ax;ay;az\n0,5;1,0;2;3;4;5;-6'],
    ['with a Unicode minus sign', `${HEADER}\n${ROW.replace('-', '\u2212')}`],
    ['with metadata above the header', `Recording 7\n# device; "watch\n\n${HEADER}\n${ROW}`],
    ['with tabs', `${HEADER}\n${ROW}\n`.replaceAll(',', '\t')],
    ['with empty rows', `\n${HEADER}\n,,,,,,\n${ROW}\n \n`],
    ['with a trailing delimiter', `${HEADER}\n${ROW},`],
    ['with quotes, spaces and capitals', '"T", GX, Gy, gz, ax, ay, az\n"5e-1", +1, 2., 3.0, 4, 5, -6'],
    ['with other columns, in any order', 'note,az,ay,ax,gz,gy,gx,t\n"up, then down",-6,5,4,3,2,1,.5'],
  ])('is parsed %s', (_, text) => {
    expect(readTrace(text)).toEqual([{ t: 0.5, gx: 1, gy: 2, gz: 3, ax: 4, ay: 5, az: -6 }]);
  });

  it('gives NaN for an empty, NaN or infinite reading', () => {
    const [sample] = readTrace('t,gx,gy,gz\n0,NaN,,-inf\n0.01,0,0,0');
    expect(sample).toMatchObject({ gx: NaN, gy: NaN, gz: NaN });
  });

  it('gives NaN acceleration when it has no accelerometer columns', () => {
    expect(readTrace('t,gx,gy,gz\n0,1,2,3')).toMatchObject([{ ax: NaN, ay: NaN, az: NaN }]);
  });

  it('keeps repeated and backward timestamps', () => {
    expect(readTrace('t,gx,gy,gz\n2,0,0,0\n2,0,0,0\n1,0,0,0').map(({ t }) => t)).toEqual([2, 2, 1]);
  });

  it('is rejected when t is in milliseconds', () => {
    const rows = Array.from({ length: 20 }, (_, index) => `${10 * index},0,0,0`);
    expect(() => readTrace(['t,gx,gy,gz', ...rows].join('\n'))).toThrow('line 2: t advances by 10 between samples');
  });

  it.each([
    ['', 'line 1: no column is named "t"'],
    [`${ROW}\n${ROW}`, 'line 1: no column is named "t"'],
    ['t,gx,gy,gz,ax\n0,0,0,0,0', 'line 1: no column is named "ay"'],
    ['t,gx,gy,gz,gx\n0,0,0,0,0', 'line 1: two columns are named "gx"'],
    [`${HEADER}\n`, 'line 2: no samples'],
    [`${HEADER}\n\n${ROW}\n0.6,1,2`, 'line 4: the header has 7 columns, and this row has 3'],
    [`${HEADER}\n0,5,1,2,3,4,5,6`, 'line 2: the header has 7 columns, and this row has 8'],
    [`${HEADER}\n0,1,2,3,4,5,`, 'line 2: no row has a value for az'],
    [`Recording 7\n${HEADER}\n0,x,2,3,4,5,6`, 'line 3: gx is "x"'],
    [`${HEADER}\n,1,2,3,4,5,6`, 'line 2: t is ""'],
    [`${HEADER}\n0,"1,5",2,3,4,5,6`, 'line 2: gx is "1,5"'],
    [`${HEADER}\n${ROW}\n0,"1,2,3,4,5,6`, 'line 3: Quoted field unterminated'],
    [`${HEADER},note\n${ROW},"two\nlines"\n0,0x10,2,3,4,5,6,`, 'line 4: gx is "0x10"'],
  ])('%j is rejected with "%s"', (text, message) => {
    expect(() => readTrace(text)).toThrow(message);
  });
});

describe('a taps file', () => {
  it('may have no rows', () => {
    expect(readTaps('down,up\n')).toEqual([]);
  });

  it.each([
    ['down,up\n2,1', 'line 2: the touch ends at 1 s'],
    ['down,up\n1,2\n1.5,3', 'line 3: the touch starts at 1.5 s'],
  ])('%j is rejected with "%s"', (text, message) => {
    expect(() => readTaps(text)).toThrow(message);
  });
});
