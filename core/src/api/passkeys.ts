import { z } from 'zod';
import { profileSchema } from '../model/profile';
import { instantSchema } from '../time/localTime';
import { formerIdSchema, phoneNameSchema, signInSchema } from './auth';
import type { Contract } from './contract';

// WebAuthn's JSON shapes, cut down to the fields that Pado uses. Binary values are in base64url.

const binary = z.base64url().min(1).max(8_192);
const credentialId = z.base64url().min(1).max(1_364);
const publicKey = z.literal('public-key');
const required = z.literal('required');

const creationOptionsSchema = z.object({
  challenge: binary,
  timeout: z.int(),
  rp: z.object({ id: z.string(), name: z.string() }),
  user: z.object({ id: binary, name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ type: publicKey, alg: z.int() })),
  excludeCredentials: z.array(z.object({ type: publicKey, id: credentialId })),
  authenticatorSelection: z.object({
    residentKey: required,
    requireResidentKey: z.literal(true),
    userVerification: required,
  }),
  attestation: z.literal('none'),
});
export type CreationOptions = z.infer<typeof creationOptionsSchema>;

const requestOptionsSchema = z.object({
  challenge: binary,
  timeout: z.int(),
  rpId: z.string(),
  userVerification: required,
});
export type RequestOptions = z.infer<typeof requestOptionsSchema>;

const attestationSchema = z.object({
  id: credentialId,
  response: z.object({ clientDataJSON: binary, attestationObject: binary }),
});
export type Attestation = z.infer<typeof attestationSchema>;

const assertionSchema = z.object({
  id: credentialId,
  response: z.object({ clientDataJSON: binary, authenticatorData: binary, signature: binary }),
});
export type Assertion = z.infer<typeof assertionSchema>;

const savedPasskeySchema = z.object({
  id: credentialId,
  /** The phone it was made on. */
  phoneName: z.string().nullable(),
  createdAt: instantSchema,
});
export type SavedPasskey = z.infer<typeof savedPasskeySchema>;

const registrationSchema = z.strictObject({
  credential: attestationSchema,
  phoneName: phoneNameSchema,
});

export const getCreationOptions = {
  method: 'post',
  path: '/auth/passkey/register/options',
  summary: 'Begin making a passkey, for a new account or the signed-in one',
  access: 'optional',
  request: z.strictObject({ formerId: formerIdSchema }),
  response: creationOptionsSchema,
} satisfies Contract;

export const registerPasskey = {
  method: 'post',
  path: '/auth/passkey/register',
  summary: 'Sign up with a new passkey',
  access: 'public',
  request: registrationSchema,
  response: signInSchema,
} satisfies Contract;

export const getRequestOptions = {
  method: 'post',
  path: '/auth/passkey/verify/options',
  summary: 'Begin signing in with a passkey',
  access: 'public',
  request: z.strictObject({}),
  response: requestOptionsSchema,
} satisfies Contract;

export const verifyPasskey = {
  method: 'post',
  path: '/auth/passkey/verify',
  summary: 'Sign in with a passkey',
  access: 'public',
  request: z.strictObject({ credential: assertionSchema, phoneName: phoneNameSchema }),
  response: signInSchema,
} satisfies Contract;

export const listPasskeys = {
  method: 'get',
  path: '/account/passkeys',
  summary: "List the account's passkeys",
  access: 'user',
  request: z.strictObject({}),
  response: z.array(savedPasskeySchema),
} satisfies Contract;

export const addPasskey = {
  method: 'post',
  path: '/account/passkeys',
  summary: 'Add a new passkey to the account',
  access: 'user',
  request: registrationSchema,
  response: profileSchema,
} satisfies Contract;

export const removePasskey = {
  method: 'delete',
  path: '/account/passkeys',
  summary: 'Remove a passkey, unless it is the last way to sign in',
  access: 'user',
  request: z.strictObject({ id: credentialId }),
  response: profileSchema,
} satisfies Contract;
