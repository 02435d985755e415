import * as Linking from 'expo-linking';

export const links = {
  // canOpenURL is not consulted: it returns false for schemes that the manifest does not declare.
  openUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
  getLaunchUrl: () => Linking.getInitialURL(),

  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
