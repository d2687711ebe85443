import { hash } from 'node:crypto';
import { APP_ID } from '@pado/core/model/subscription';
import type { Site } from '../../backend/src/dependencies';
import type { KeyMaterial } from '../../backend/src/keys';
import { DEFAULT_LIMITS, type Limits } from '../../backend/src/limits';

/** Fixed and public, so that the dev database opens again after a restart. */
export const DEV_KEYS: KeyMaterial = {
  encryption: [{ version: 1, key: hash('sha256', 'pado dev encryption', 'buffer') }],
  hash: hash('sha256', 'pado dev hash', 'buffer'),
};

export const DEV_SITE: Omit<Site, 'origin'> = {
  supportEmail: 'support@pado.example',
  proxyHops: 0,
  appleTeamId: 'PADODEV000',
  iosBundleId: APP_ID,
  androidPackage: APP_ID,
  androidCertificates: [Array(32).fill('AB').join(':')],
};

/** Still counted, but never reached. */
export const GENEROUS_LIMITS = Object.fromEntries(
  Object.entries(DEFAULT_LIMITS).map(([name, limit]) => [name, { ...limit, max: Infinity }]),
) as Limits;
