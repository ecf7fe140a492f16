import { AndroidConfig, withAppBuildGradle, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties;

/** These defaults turn off R8's optimiser, which is the part that removes calls. */
const TEMPLATE_RULES = 'getDefaultProguardFile("proguard-android.txt")';
const OUR_RULES =
  'getDefaultProguardFile("proguard-android-optimize.txt"), rootProject.file("../plugins/withoutDebugLogs.pro")';

const PROPERTIES = {
  'android.enableMinifyInReleaseBuilds': 'true',
  // Full mode also drops constructors and annotations that only reflection uses.
  'android.enableR8.fullMode': 'false',
};

const withR8: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    for (const [name, value] of Object.entries(PROPERTIES)) updateAndroidBuildProperty(mod.modResults, name, value);
    return mod;
  });

const withOurRules: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (mod) => {
    mod.modResults.contents = mod.modResults.contents.replace(TEMPLATE_RULES, OUR_RULES);
    if (!mod.modResults.contents.includes(OUR_RULES)) throw new Error(`The Android template has no ${TEMPLATE_RULES}.`);
    return mod;
  });

/** expo-speech-recognition writes all that it hears to the system's log, and has no setting against it. */
const withoutDebugLogs: ConfigPlugin = (config) => withOurRules(withR8(config));

export default withoutDebugLogs;
