import Constants from 'expo-constants';
import { openURL } from 'expo-linking';

import type { About } from '@/platform/about/About';

export function createAbout(): About {
  const sourceUrl: unknown = Constants.expoConfig?.extra?.sourceUrl;
  return {
    version: Constants.expoConfig?.version ?? '',
    sourceUrl: typeof sourceUrl === 'string' ? sourceUrl : null,
    openUrl: (url) =>
      openURL(url).then(
        () => true,
        () => false,
      ),
  };
}
