import { AndroidConfig, withAndroidStyles, type ConfigPlugin } from 'expo/config-plugins';

const { Styles } = AndroidConfig;

/** The app is black whatever the system's setting, so the text cursor and the selection menu must suit black too. */
const withDarkTheme: ConfigPlugin = (config) =>
  withAndroidStyles(config, (mod) => {
    const theme = Styles.getStyleParent(mod.modResults, Styles.getAppThemeGroup());
    if (!theme) throw new Error('The Android template has no AppTheme to make dark.');
    theme.$.parent = 'Theme.AppCompat.NoActionBar';
    return mod;
  });

export default withDarkTheme;
