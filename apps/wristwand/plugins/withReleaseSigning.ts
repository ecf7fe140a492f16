import { withAppBuildGradle, type ConfigPlugin } from 'expo/config-plugins';

const APPLY_SIGNING = "apply from: rootProject.file('../plugins/releaseSigning.gradle')";

/** Expo's template signs a release with the debug key, which is public. */
const withReleaseSigning: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(APPLY_SIGNING)) mod.modResults.contents += `\n${APPLY_SIGNING}\n`;
    return mod;
  });

export default withReleaseSigning;
