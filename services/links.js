import * as Linking from 'expo-linking';

export const links = {
  // canOpenURL is not consulted: it returns false for schemes that the manifest does not declare.
  openUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),

  // getInitialURL misses a URL that restores an Android task whose process was killed.
  async getLaunchUrl() {
    const url = Linking.getLinkingURL();
    // The native module keeps the latest URL, and Android can mount the app again in one runtime.
    Linking.clearInitialURL();
    return url;
  },

  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      Linking.clearInitialURL();
      listener(url);
    });
    return () => subscription.remove();
  },
};
