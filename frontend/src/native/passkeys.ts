import { Passkey } from 'react-native-passkey';
import type { Passkeys } from '../device/Passkeys';
import { passkeyFailure } from './passkeyFailure';

export const passkeys: Passkeys = {
  isSupported: Passkey.isSupported(),
  create: (options) => Passkey.createPlatformKey(options).catch(passkeyFailure),
  get: (options) => Passkey.getPlatformKey(options).catch(passkeyFailure),
};
