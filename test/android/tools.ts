import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

export const WORKSPACE = resolve(__dirname, '../..');
export const APP = join(WORKSPACE, 'apps/wristwand');

const OFFLINE = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' } as const;
const DEFAULT_SETTINGS = { WRISTWAND_DEVICE: '', WRISTWAND_BUILD: '', WRISTWAND_SOURCE_URL: '' };

export type Settings = Partial<typeof DEFAULT_SETTINGS>;

function run(program: string, args: string[], cwd: string, settings?: Settings): string {
  const env = { ...process.env, ...OFFLINE, ...DEFAULT_SETTINGS, ...settings };
  return execFileSync(process.execPath, [require.resolve(program), ...args], { cwd, env, encoding: 'utf8', stdio: 'pipe' });
}

export const expo = (args: string[], cwd = APP, settings?: Settings) => run('expo/bin/cli', args, cwd, settings);

const autolinking = (command: string) => JSON.parse(run('expo/bin/autolinking', [command, '-p', 'android', '--json'], APP));

export type LinkedProject = { sourceDir: string; modules?: { classifier: string }[] };

/** Every Gradle project that Expo or React Native links into the app. */
export function linkedProjects(): LinkedProject[] {
  const modules: { projects: LinkedProject[] }[] = autolinking('resolve').modules;
  const libraries = Object.values<{ platforms: { android: LinkedProject } }>(
    autolinking('react-native-config').dependencies,
  );
  return [...modules.flatMap(({ projects }) => projects), ...libraries.map(({ platforms }) => platforms.android)];
}

/** A folder that lasts as long as the test file. */
export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'wristwand-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  return folder;
}

export const readText = (...path: string[]) => readFileSync(join(...path), 'utf8');

export function readAll(folder: string, suffix: string): string[] {
  const names = readdirSync(folder, { recursive: true, encoding: 'utf8' });
  return names.filter((name) => name.endsWith(suffix)).map((name) => readText(folder, name));
}
