import { Linking } from 'react-native';
import type { Links } from '../device/Links';

export const links: Links = {
  // `MainActivity` has already dropped a link that Android repeats from Recents.
  launchUrl: () => Linking.getInitialURL(),
  onUrl: (listener) => {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  open: async (url) => {
    await Linking.openURL(url);
  },
  openAppSettings: () => Linking.openSettings(),
};
