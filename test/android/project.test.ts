import { cpSync, existsSync, mkdtempSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { version } from '@/package.json';

import { APP, expo, linkedProjects, readText, scratchFolder, WORKSPACE, type Settings } from './tools';

const { Manifest, Resources, Styles } = AndroidConfig;
const scratch = scratchFolder();

const RELEASE_PERMISSIONS = [
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_ADVERTISE',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_CONNECTED_DEVICE',
  'HIGH_SAMPLING_RATE_SENSORS',
  'POST_NOTIFICATIONS',
  'RECORD_AUDIO',
  'TURN_SCREEN_ON',
  'WAKE_LOCK',
];

let libraryManifests: AndroidConfig.Manifest.AndroidManifest[];

beforeAll(async () => {
  const folders = [
    ...linkedProjects().map(({ sourceDir }) => sourceDir),
    join(WORKSPACE, 'node_modules/react-native/ReactAndroid'),
  ];
  const paths = folders.flatMap((folder) =>
    ['main', 'release'].map((set) => join(folder, 'src', set, 'AndroidManifest.xml')),
  );
  const asking = paths.filter((path) => existsSync(path) && readText(path).includes('<uses-permission'));
  libraryManifests = await Promise.all(asking.map((path) => Manifest.readAndroidManifestAsync(path)));
});

/** What Gradle's merger would leave: all that the app and its libraries ask for, less what the app removes. */
function mergedPermissions(app: AndroidConfig.Manifest.AndroidManifest): Set<string> {
  const entries = [app, ...libraryManifests].flatMap(({ manifest }) => manifest['uses-permission'] ?? []).map(({ $ }) => $);
  const removed = new Set(entries.filter((entry) => entry['tools:node'] === 'remove').map((entry) => entry['android:name']));
  const kept = entries.map((entry) => entry['android:name']).filter((name) => !removed.has(name));
  return new Set(kept.map((name) => name.replace('android.permission.', '')));
}

/** Works on a copy of the app, so that a developer's own android folder is left alone. */
async function prebuild(settings: Settings) {
  const copy = mkdtempSync(join(scratch, 'app-'));
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    cpSync(join(APP, name), join(copy, name), { recursive: true });
  }
  symlinkSync(join(WORKSPACE, 'node_modules'), join(copy, 'node_modules'), 'junction');
  expo(['prebuild', '--platform', 'android', '--no-install'], copy, settings);

  const root = join(copy, 'android');
  const manifest = await Manifest.readAndroidManifestAsync(join(root, 'app/src/main/AndroidManifest.xml'));
  const application = Manifest.getMainApplicationOrThrow(manifest);
  const styles = await Resources.readResourcesXMLAsync({ path: join(root, 'app/src/main/res/values/styles.xml') });
  return {
    root,
    styles,
    application,
    activity: Manifest.getMainActivityOrThrow(manifest),
    permissions: mergedPermissions(manifest),
    features: (manifest.manifest['uses-feature'] ?? []).map(({ $ }) => $['android:name']),
    standalone: Manifest.getMainApplicationMetaDataValue(manifest, 'com.google.android.wearable.standalone'),
    theme: (name: string) => Styles.getStylesGroupAsObject(styles, { name }),
    read: (path: string) => readText(root, path),
  };
}

type Project = Awaited<ReturnType<typeof prebuild>>;
const releases = {} as Record<'watch' | 'phone', Project>;

beforeAll(async () => {
  releases.watch = await prebuild({});
  releases.phone = await prebuild({ WRISTWAND_DEVICE: 'phone' });
}, 180_000);

describe.each(['watch', 'phone'] as const)('a release for a %s', (device) => {
  test('has only the permissions that it uses, and INTERNET is not one', () => {
    expect(releases[device].permissions).toEqual(new Set(RELEASE_PERMISSIONS));
  });

  test('is not backed up, gets Back as a key, and can be opened by no link', () => {
    const { application, activity } = releases[device];
    expect(application.$).toMatchObject({ 'android:allowBackup': 'false', 'android:enableOnBackInvokedCallback': 'false' });
    expect(activity['intent-filter']?.flatMap(({ data }) => data ?? [])).toEqual([]);
  });

  test('runs from Android 9, on 32- and 64-bit ARM', () => {
    expect(releases[device].read('gradle.properties').split(/\r?\n/)).toEqual(
      expect.arrayContaining(['android.minSdkVersion=28', 'reactNativeArchitectures=armeabi-v7a,arm64-v8a']),
    );
  });

  test("has the package's version", () => {
    expect(releases[device].read('app/build.gradle')).toContain(`versionName "${version}"`);
  });

  test('is black from its first frame', () => {
    const { styles, theme, read } = releases[device];
    expect(Styles.getStyleParent(styles, { name: 'AppTheme' })?.$.parent).toBe('Theme.AppCompat.NoActionBar');
    const backgrounds = [
      theme('AppTheme')?.['android:windowBackground'],
      theme('Theme.App.SplashScreen')?.windowSplashScreenBackground,
    ];
    for (const colour of backgrounds) {
      expect(read('app/src/main/res/values/colors.xml')).toContain(`"${colour?.replace('@color/', '')}">#000000<`);
    }
  });

  test("ends its Gradle file with our signing, which replaces the template's debug key", () => {
    const { root, read } = releases[device];
    const [, script = ''] = /apply from: rootProject\.file\('(.+)'\)\s*$/.exec(read('app/build.gradle')) ?? [];
    expect(readText(root, script)).toContain('android.buildTypes.release.signingConfig = releaseKey');
  });

  test("runs R8's optimiser with our rules, which take dictated text out of the log", () => {
    const { root, read } = releases[device];
    const gradle = read('app/build.gradle');
    expect(read('gradle.properties').split(/\r?\n/)).toEqual(
      expect.arrayContaining(['android.enableMinifyInReleaseBuilds=true', 'android.enableR8.fullMode=false']),
    );
    expect(gradle).toMatch(/def (\w+) = \(findProperty\('android\.enableMinifyInReleaseBuilds'\).+minifyEnabled \1\b/s);
    const [, defaults, ours = '', templates = ''] =
      /proguardFiles getDefaultProguardFile\("(.+?)"\), rootProject\.file\("(.+?)"\), "(.+?)"/.exec(gradle) ?? [];
    expect(defaults).toBe('proguard-android-optimize.txt');
    const rules = readText(root, ours) + readText(root, 'app', templates);
    expect(rules).toContain('-assumenosideeffects class android.util.Log');
    expect(rules).not.toContain('-dontoptimize');
  });
});

test("the watch's build is a standalone Wear OS app that no swipe dismisses", () => {
  const { features, standalone, application, activity, theme } = releases.watch;
  expect([features, standalone]).toEqual([['android.hardware.type.watch'], 'true']);
  expect(application['uses-library']).toEqual([
    { $: { 'android:name': 'com.google.android.wearable', 'android:required': 'false' } },
  ]);
  expect(activity.$['android:screenOrientation']).toBe('unspecified');
  for (const name of ['AppTheme', 'Theme.App.SplashScreen']) {
    expect(theme(name)).toMatchObject({ 'android:windowSwipeToDismiss': 'false' });
  }
});

test("the phone's build asks for no watch, stays upright, and has a version code of its own", () => {
  const { features, standalone, activity } = releases.phone;
  expect([features, standalone, activity.$['android:screenOrientation']]).toEqual([[], null, 'portrait']);
  const codes = Object.values(releases).map(({ read }) => /versionCode (\d+)/.exec(read('app/build.gradle'))?.[1]);
  expect(new Set(codes).size).toBe(2);
});

test('a development build installs beside the release, and may reach the dev server', async () => {
  const { permissions, read } = await prebuild({ WRISTWAND_BUILD: 'development' });
  expect(permissions).toEqual(new Set([...RELEASE_PERMISSIONS, 'INTERNET']));
  expect(read('app/build.gradle')).toMatch(/applicationId ['"]app\.wristwand\.dev['"]/);
});
