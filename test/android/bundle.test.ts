import { statSync } from 'node:fs';
import { join } from 'node:path';

import { expo, readText, scratchFolder } from './tools';

const MAX_BYTECODE_BYTES = 4_000_000;
const MAX_ASSET_BYTES = 1_500_000;

const output = scratchFolder();
const sizeOf = (path: string) => statSync(join(output, path)).size;
let exported: { bundle: string; assets: { path: string }[] };

beforeAll(() => {
  // As in Gradle's release, the debugging information goes to a source map and not into the bytecode.
  expo(['export', '--platform', 'android', '--source-maps', '--output-dir', output]);
  exported = JSON.parse(readText(output, 'metadata.json')).fileMetadata.android;
}, 600_000);

test('the bundle has the real platform, and nothing of the preview or the tests', () => {
  const { sources }: { sources: string[] } = JSON.parse(readText(output, `${exported.bundle}.map`));
  const paths = sources.map((source) => source.replaceAll('\\', '/'));
  expect(paths).toContain('/apps/wristwand/platform/createAndroidPlatform.ts');
  expect(paths.filter((path) => /^\/(dev|test)\/|\/__tests__\/|\/(react-dom|react-native-web)\//.test(path))).toEqual([]);
});

test('it is at most 4 MB of Hermes bytecode', () => {
  expect(exported.bundle).toMatch(/\.hbc$/);
  expect(sizeOf(exported.bundle)).toBeLessThanOrEqual(MAX_BYTECODE_BYTES);
});

test('its assets come to at most 1.5 MB', () => {
  expect(exported.assets.reduce((total, { path }) => total + sizeOf(path), 0)).toBeLessThanOrEqual(MAX_ASSET_BYTES);
});
