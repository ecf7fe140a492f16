import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { REPORT_DESCRIPTOR } from '@wristwand/hid';

import { createReach, generateTrace } from '../../test/standIns/traces';
import { hexOf } from '../../test/standIns/transcript';
import { busiestSecond, totalMovement } from '../../test/support/readReports';
import { runReplayCommand } from '../replay/command';
import { replay } from '../replay/replay';

const FILES = {
  'turn.csv': 't,gx,gy,gz\n7.00,0.08,0.12,-0.4\n7.01,0.08,0.12,-0.4\n',
  'negative.csv': 't,gx,gy,gz\n-5,0,0,0\n',
  'taps.csv': 'down,up\n8,8.06\n9,9.5\n',
  'broken.csv': 't,gx,gy,gz\n0,0,0,0\n0.01,0,fast,0\n',
};

const fixtureDirectory = mkdtempSync(join(tmpdir(), 'replay-'));
for (const [name, text] of Object.entries(FILES)) writeFileSync(join(fixtureDirectory, name), text);
afterAll(() => rmSync(fixtureDirectory, { recursive: true }));

async function getReportLines(commandLine: string) {
  const output = await runReplayCommand(commandLine.split(' '), fixtureDirectory);
  return output.trimEnd().split('\n').slice(1);
}

function runThroughNpm(fileName: string) {
  const command = `npm run -s replay -- "${join(fixtureDirectory, fileName)}" --wear hand`;
  return spawnSync(command, { cwd: join(__dirname, '../..'), shell: true, encoding: 'utf8' });
}

it("prints the descriptor and each report, on the recording's clock", () => {
  expect(runThroughNpm('turn.csv')).toMatchObject({
    status: 0,
    stdout: `descriptor ${hexOf(REPORT_DESCRIPTOR)}\nreport 1 000afe00 # t=7.0000\nreport 1 000afe00 # t=7.0100\n`,
  });
});

it('fails on a malformed trace, naming the file and the line', () => {
  const stderr = expect.stringContaining('broken.csv: line 3: gy is "fast"');
  expect(runThroughNpm('broken.csv')).toMatchObject({ status: 1, stdout: '', stderr });
});

it.each([
  ['--wear leftWrist', '000a0300'],
  ['--wear rightWrist', '000afd00'],
  ['--wear leftWrist --stabilise', '00030000'],
])('applies %s', async (options, expectedBytes) => {
  expect((await getReportLines(`turn.csv ${options}`))[0]).toBe(`report 1 ${expectedBytes} # t=7.0000`);
});

it('routes taps to the Left button, which presses on lift or after 150 ms', async () => {
  expect((await getReportLines('turn.csv --wear hand --taps taps.csv')).slice(2)).toEqual([
    'report 1 01000000 # t=8.0600',
    'report 1 00000000 # t=8.1000',
    'report 1 01000000 # t=9.1500',
    'report 1 00000000 # t=9.5000',
  ]);
});

describe.each([
  [false, 100],
  [true, 50],
])('a 400 Hz recording with reducedRate %s', (reducedRate, rateCap) => {
  const samples = generateTrace({ seconds: 3, sampleRateHz: 400, movements: [createReach({ right: 90 }, 0, 3)] });

  it(`is capped at ${rateCap} reports per second`, async () => {
    const { reports } = await replay(samples, { wearMode: 'leftWrist', reducedRate });
    expect(busiestSecond(reports)).toBe(rateCap);
  });

  it('loses no movement', async () => {
    const { reports } = await replay(samples, { wearMode: 'leftWrist', reducedRate });
    expect(totalMovement(reports).x / 2500).toBeCloseTo(Math.PI / 2, 2);
  });
});

it.each([
  ['--wear hand', 'Name one trace'],
  ['turn.csv', '--wear must be one of'],
  ['turn.csv --wear ankle', '--wear must be one of'],
  ['turn.csv --wear hand --fast', '--fast'],
  ['negative.csv --wear hand --taps taps.csv', 'negative.csv: t starts at -5'],
  ['missing.csv --wear hand', 'missing.csv: '],
  ['turn.csv --wear hand --taps turn.csv', 'turn.csv: line 1: no column is named "down"'],
])('rejects the arguments "%s" with "%s"', async (commandLine, message) => {
  await expect(getReportLines(commandLine)).rejects.toThrow(message);
});
