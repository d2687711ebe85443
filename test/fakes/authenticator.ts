import { generateKeyPairSync, hash, type KeyObject, randomBytes, sign } from 'node:crypto';
import type {
  Assertion,
  Attestation,
  CreationOptions,
  RequestOptions,
} from '@pado/core/api/passkeys';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const USER_PRESENT = 0x01;
const USER_VERIFIED = 0x04;
const HOLDS_CREDENTIAL = 0x40;

type Cbor = Parameters<typeof isoCBOR.encode>[0];
const cborMap = (entries: [number | string, Cbor][]): Buffer =>
  Buffer.from(isoCBOR.encode(new Map(entries)));

/** An EC2 key for ES256 on P-256, by the labels of RFC 9053. */
function coseKey(publicKey: KeyObject): Buffer {
  const { x = '', y = '' } = publicKey.export({ format: 'jwk' });
  const point = (part: string): Cbor => new Uint8Array(Buffer.from(part, 'base64url'));
  return cborMap([
    [1, 2],
    [3, -7],
    [-1, 1],
    [-2, point(x)],
    [-3, point(y)],
  ]);
}

export interface Authenticator {
  isSupported: true;
  create: (options: CreationOptions) => Promise<Attestation>;
  get: (options: RequestOptions) => Promise<Assertion>;
}

/** One passkey in software, for where there is no browser. Like a synced one, it has no counter. */
export function createAuthenticator(
  origin: string,
  { verifiesUser = true, format = 'none' } = {},
): Authenticator {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const id = randomBytes(16);
  let userHandle: string | undefined;
  const userFlags = USER_PRESENT | (verifiesUser ? USER_VERIFIED : 0);
  const header = (rpId: string, flags: number): Buffer =>
    Buffer.concat([hash('sha256', rpId, 'buffer'), Buffer.of(flags, 0, 0, 0, 0)]);
  const clientData = (type: string, challenge: string): Buffer =>
    Buffer.from(JSON.stringify({ type, challenge, origin }));

  return {
    isSupported: true,
    async create({ rp, user, challenge }) {
      userHandle = user.id;
      const authData = Buffer.concat([
        header(rp.id, userFlags | HOLDS_CREDENTIAL),
        Buffer.alloc(16),
        Buffer.of(0, id.length),
        id,
        coseKey(publicKey),
      ]);
      const attestation = cborMap([
        ['fmt', format],
        ['attStmt', new Map()],
        ['authData', new Uint8Array(authData)],
      ]);
      return {
        id: id.toString('base64url'),
        response: {
          clientDataJSON: clientData('webauthn.create', challenge).toString('base64url'),
          attestationObject: attestation.toString('base64url'),
        },
      };
    },
    async get({ rpId, challenge }) {
      const authData = header(rpId, userFlags);
      const client = clientData('webauthn.get', challenge);
      const signed = Buffer.concat([authData, hash('sha256', client, 'buffer')]);
      return {
        id: id.toString('base64url'),
        response: {
          clientDataJSON: client.toString('base64url'),
          authenticatorData: authData.toString('base64url'),
          signature: sign('sha256', signed, privateKey).toString('base64url'),
          userHandle,
        },
      };
    },
  };
}
