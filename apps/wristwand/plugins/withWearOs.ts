import { AndroidConfig, withAndroidManifest, withAndroidStyles, type ConfigPlugin } from 'expo/config-plugins';

const { Manifest, Styles } = AndroidConfig;

const withStandaloneWatch: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const watch = 'android.hardware.type.watch';
    const otherFeatures = (manifest['uses-feature'] ?? []).filter(({ $ }) => $['android:name'] !== watch);
    manifest['uses-feature'] = [...otherFeatures, { $: { 'android:name': watch, 'android:required': 'true' } }];

    const application = Manifest.getMainApplicationOrThrow(mod.modResults);
    Manifest.addMetaDataItemToMainApplication(application, 'com.google.android.wearable.standalone', 'true');
    Manifest.addUsesLibraryItemToMainApplication(application, { name: 'com.google.android.wearable', required: false });
    return mod;
  });

/** The system would take every rightward drag for leaving the app, on the touchpad too. */
const withoutSwipeToDismiss: ConfigPlugin = (config) =>
  withAndroidStyles(config, (mod) => {
    for (const name of ['AppTheme', 'Theme.App.SplashScreen']) {
      mod.modResults = Styles.assignStylesValue(mod.modResults, {
        add: true,
        parent: { name },
        name: 'android:windowSwipeToDismiss',
        value: 'false',
      });
    }
    return mod;
  });

const withWearOs: ConfigPlugin = (config) => withoutSwipeToDismiss(withStandaloneWatch(config));

export default withWearOs;
