import { Linking } from 'react-native';
import type { AppLauncher } from '../services';
import { parseHttpUrl } from '../url/parseUrl';

export const appLauncher: AppLauncher = {
  async openInBrowser(url) {
    // Linking would pass any other scheme to the app that registered it.
    const parsedUrl = parseHttpUrl(url);
    if (parsedUrl === null) {
      throw new Error('url must be an http or https URL.');
    }
    await Linking.openURL(parsedUrl.href);
  },

  openSystemSettings: () => Linking.openSettings(),
};
