import { join } from 'node:path';

import { APP, linkedProjects, readAll, readText, WORKSPACE } from './tools';

const rules = readText(APP, 'plugins/withoutDebugLogs.pro');
const removedLevels = Array.from(rules.matchAll(/public static int (\w+)\(\.\.\.\);/g), ([, level]) => level);

const levelsUsedIn = (sources: string[]) => Array.from(sources.join().matchAll(/\bLog\.(\w+)\(/g), ([, level]) => level);

test('a release removes every log call of the class that holds transcripts', () => {
  const library = readAll(join(WORKSPACE, 'node_modules/expo-speech-recognition/android/src'), '.kt');
  const holders = library.filter((source) => source.includes('RESULTS_RECOGNITION'));
  expect(holders).toEqual([expect.stringContaining('class ExpoSpeechService(')]);
  expect(rules).toContain('-keep class !expo.modules.speechrecognition.ExpoSpeechService*,');
  expect(new Set(levelsUsedIn(holders).map((level) => removedLevels.includes(level)))).toEqual(new Set([true]));
});

test("it keeps our modules' own warnings", () => {
  const modules = ['hid-device', 'watch'].flatMap((name) => readAll(join(APP, 'modules', name, 'android/src'), '.kt'));
  expect(new Set(levelsUsedIn(modules).map((level) => removedLevels.includes(level)))).toEqual(new Set([false]));
});

test("no linked library's rules turn the optimiser off for the whole app", () => {
  const libraryRules = linkedProjects().flatMap(({ sourceDir }) => readAll(sourceDir, '.pro'));
  expect(libraryRules).not.toEqual([]);
  expect(libraryRules.filter((text) => /^\s*-dontoptimize/m.test(text))).toEqual([]);
});
