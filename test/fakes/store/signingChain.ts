import 'reflect-metadata';
import { KeyObject, sign } from 'node:crypto';
import {
  BasicConstraintsExtension,
  Extension,
  type X509Certificate,
  X509CertificateGenerator,
} from '@peculiar/x509';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);
const AUTHORITY = new BasicConstraintsExtension(true);
// Apple's verifier looks for these two marks.
const INTERMEDIATE_MARK = new Extension('1.2.840.113635.100.6.2.1', false, ASN1_NULL);
const RECEIPT_SIGNER_MARK = new Extension('1.2.840.113635.100.6.11.1', false, ASN1_NULL);

export interface SigningChain {
  root: Buffer;
  sign: (payload: object) => string;
}

interface Holder {
  certificate: X509Certificate;
  key: CryptoKey;
}

async function issue(name: string, extensions: Extension[], issuer?: Holder): Promise<Holder> {
  const keys = await crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const subject = `CN=Pado stand-in ${name}`;
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date('2000-01-01'),
    notAfter: new Date('2100-01-01'),
    publicKey: keys.publicKey,
    signingKey: issuer?.key ?? keys.privateKey,
    signingAlgorithm: ALGORITHM,
    extensions,
  });
  return { certificate, key: keys.privateKey };
}

/** Three certificates shaped like Apple's. The keys are new each time and never leave memory. */
export async function createSigningChain(): Promise<SigningChain> {
  const root = await issue('root', [AUTHORITY]);
  const intermediate = await issue('intermediate', [AUTHORITY, INTERMEDIATE_MARK], root);
  const signer = await issue('signer', [RECEIPT_SIGNER_MARK], intermediate);
  const x5c = [signer, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  const key = { key: KeyObject.from(signer.key), dsaEncoding: 'ieee-p1363' as const };

  return {
    root: Buffer.from(root.certificate.rawData),
    sign(payload) {
      const content = [{ alg: 'ES256', x5c }, payload]
        .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
        .join('.');
      return `${content}.${sign('sha256', Buffer.from(content), key).toString('base64url')}`;
    },
  };
}
