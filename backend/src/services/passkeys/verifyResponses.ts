import type { Assertion, Attestation } from '@pado/core/api/passkeys';
import {
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
  type WebAuthnCredential,
} from '@simplewebauthn/server';
import {
  decodeAttestationObject,
  decodeClientDataJSON,
  isoBase64URL,
} from '@simplewebauthn/server/helpers';
import { z } from 'zod';
import type { Site } from '../../dependencies';
import { ALGORITHMS, allowedOrigins, relyingPartyId } from './relyingParty';

// These check the cryptography and throw on any fault. They give back the challenge that was
// signed, and the caller must then redeem it.

function expectations<Response extends Assertion | Attestation>(site: Site, response: Response) {
  const { challenge } = decodeClientDataJSON(response.response.clientDataJSON);
  return {
    response: {
      ...response,
      rawId: response.id,
      type: 'public-key' as const,
      clientExtensionResults: {},
    },
    expectedChallenge: z.base64url().parse(challenge),
    expectedOrigin: allowedOrigins(site),
    expectedRPID: relyingPartyId(site),
  };
}

/** Pado asks for no certificates, and checking one would fetch addresses that the sender chose. */
function holdsCertificates({ response }: Attestation): boolean {
  const attestation = decodeAttestationObject(isoBase64URL.toBuffer(response.attestationObject));
  const format = attestation.get('fmt');
  return format === 'packed'
    ? attestation.get('attStmt').get('x5c') !== undefined
    : format !== 'none';
}

export async function verifyAttestation(
  site: Site,
  attestation: Attestation,
): Promise<{ challenge: string; credential: WebAuthnCredential }> {
  if (holdsCertificates(attestation)) throw new Error('The attestation holds certificates.');
  const expected = expectations(site, attestation);
  const { registrationInfo } = await verifyRegistrationResponse({
    ...expected,
    supportedAlgorithmIDs: ALGORITHMS,
  });
  if (registrationInfo?.credential.id !== attestation.id) {
    throw new Error('The attestation is not for this credential.');
  }
  return { challenge: expected.expectedChallenge, credential: registrationInfo.credential };
}

export async function verifyAssertion(
  site: Site,
  assertion: Assertion,
  credential: WebAuthnCredential,
): Promise<{ challenge: string; counter: number }> {
  const expected = expectations(site, assertion);
  const result = await verifyAuthenticationResponse({ ...expected, credential });
  if (!result.verified) throw new Error('The signature is wrong.');
  return { challenge: expected.expectedChallenge, counter: result.authenticationInfo.newCounter };
}
