import {
  browserSupportsWebAuthn,
  startAuthentication,
  startRegistration,
} from '@simplewebauthn/browser';
import type { PasskeyFailure, Passkeys } from '../../frontend/src/device/Passkeys';

/** For privacy's sake a browser reports "no passkey here" and "cancelled" alike. */
const FAILURES: Record<string, PasskeyFailure> = {
  NotAllowedError: 'cancelled',
  AbortError: 'cancelled',
  InvalidStateError: 'alreadySaved',
  NotSupportedError: 'noProvider',
};

const toFailure = ({ name }: Error): PasskeyFailure => FAILURES[name] ?? 'failed';

/** The browser's real WebAuthn, standing in for the phone's passkey sheet. */
export const browserPasskeys: Passkeys = {
  isSupported: browserSupportsWebAuthn(),
  create: (optionsJSON) => startRegistration({ optionsJSON }).catch(toFailure),
  get: (optionsJSON) => startAuthentication({ optionsJSON }).catch(toFailure),
};
