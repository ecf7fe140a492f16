import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const BLACK = '#000000';

/** Added by Expo's template or by a library's own manifest, for features that the app doesn't use. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // The tick is the window's own haptic feedback, which needs no permission.
  'android.permission.VIBRATE',
];

/** Any one of them would cover a watch's screen. */
const WITHOUT_DEV_OVERLAYS = { toolsButton: false, showMenuAtLaunch: false, skipOnboarding: true };

const DEVICES = {
  // A watch turns its display for the wrist that it is on. A phone must not turn as it is waved about.
  watch: { orientation: 'default', versionCodeDigit: 1, plugins: ['./plugins/withWearOs'] },
  phone: { orientation: 'portrait', versionCodeDigit: 0, plugins: [] },
} as const;

const BUILDS = {
  release: { name: 'Wristwand', id: 'app.wristwand', usesDevServer: false },
  development: { name: 'Wristwand Dev', id: 'app.wristwand.dev', usesDevServer: true },
};

/** A misspelt value is an error: falling back would build the wrong app without a word. */
function choose<Choices extends object>(
  variable: string,
  choices: Choices,
  fallback: keyof Choices,
): Choices[keyof Choices] {
  const name = process.env[variable] || String(fallback);
  if (Object.hasOwn(choices, name)) return choices[name as keyof Choices];
  throw new Error(`${variable} is "${name}". It must be ${Object.keys(choices).join(' or ')}.`);
}

function readSourceUrl(): string | undefined {
  const url = process.env.WRISTWAND_SOURCE_URL;
  if (!url) return undefined;
  if (url.startsWith('https://') && URL.canParse(url)) return url;
  throw new Error(`WRISTWAND_SOURCE_URL is "${url}". It must be an https address.`);
}

/** 1.2.3 becomes 10203 and a last digit, since a store wants different codes for the watch's and the phone's build. */
function versionCode(lastDigit: number): number {
  return version.split('.', 3).reduce((code, part) => code * 100 + Number.parseInt(part, 10), 0) * 10 + lastDigit;
}

export default function configure(): ExpoConfig {
  const device = choose('WRISTWAND_DEVICE', DEVICES, 'watch');
  const build = choose('WRISTWAND_BUILD', BUILDS, 'release');

  return {
    name: build.name,
    slug: 'wristwand',
    version,
    platforms: ['android'],
    orientation: device.orientation,
    icon: './assets/icon.png',
    backgroundColor: BLACK,
    extra: { sourceUrl: readSourceUrl() },
    android: {
      package: build.id,
      versionCode: versionCode(device.versionCodeDigit),
      allowBackup: false,
      // Back is the secondary key, and predictive back would keep it from arriving as one.
      predictiveBackGestureEnabled: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: BLACK,
      },
      // Without it, expo-sensors samples five times a second. Our own modules declare what they need themselves.
      permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
      blockedPermissions: build.usesDevServer ? UNUSED_PERMISSIONS : [...UNUSED_PERMISSIONS, 'android.permission.INTERNET'],
    },
    // Plugins edit a file in reverse order, so ours come first to have the last word on the themes.
    plugins: [
      ...device.plugins,
      './plugins/withDarkTheme',
      './plugins/withReleaseSigning',
      './plugins/withoutDebugLogs',
      ['expo-build-properties', { android: { minSdkVersion: 28, buildArchs: ['armeabi-v7a', 'arm64-v8a'] } }],
      ['expo-dev-client', { ...WITHOUT_DEV_OVERLAYS, addGeneratedScheme: build.usesDevServer }],
      ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 96, backgroundColor: BLACK }],
      'expo-speech-recognition',
    ],
  };
}
