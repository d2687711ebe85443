import { Platform } from 'react-native';
import { getModel, getVersion } from 'react-native-device-info';
import { getCountry, getLocales } from 'react-native-localize';
import type { PhoneInfo } from '../device/PhoneInfo';

export const info: PhoneInfo = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  model: getModel(),
  appVersion: getVersion(),
  languages: getLocales().map(({ languageCode }) => languageCode),
  region: getCountry(),
};
