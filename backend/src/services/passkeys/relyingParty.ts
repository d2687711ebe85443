import type { Site } from '../../dependencies';

export const relyingPartyId = (site: Site): string => new URL(site.origin).hostname;

/** iOS and browsers sign for the site; Android signs for the app's certificate. */
export function allowedOrigins(site: Site): string[] {
  const android = site.androidCertificates
    .map((fingerprint) => Buffer.from(fingerprint.replaceAll(':', ''), 'hex'))
    .map((hash) => `android:apk-key-hash:${hash.toString('base64url')}`);
  return [site.origin, ...android];
}

/** ES256 and RS256, which every passkey provider offers. */
export const ALGORITHMS = [-7, -257];
