import { z } from 'zod';
import { profileSchema } from '../model/profile';
import { localeSchema } from '../model/settings';
import type { Contract } from './contract';

export const EMAIL_CODE_DIGITS = 6;
export const EMAIL_CODE_MINUTES = 10;
const MAX_PHONE_NAME_LENGTH = 100;

/** Keyboards add spaces and capitals, and some East Asian ones type full-width characters. */
const tidy = (typed: string): string => typed.normalize('NFKC').replace(/\s/g, '').toLowerCase();
const typedText = z.string().max(320).overwrite(tidy);

export const emailSchema = typedText.pipe(z.email().max(254));
export const emailCodeSchema = typedText.pipe(z.string().length(EMAIL_CODE_DIGITS).regex(/^\d+$/));
export const phoneNameSchema = z.string().trim().max(MAX_PHONE_NAME_LENGTH).optional();
export const formerIdSchema = z
  .uuid()
  .optional()
  .describe("The account's id as the phone knows it. A new account takes it if a restore lost it.");

export const signInSchema = z.object({
  token: z.string(),
  profile: profileSchema,
  isNew: z.boolean(),
});
export type SignIn = z.infer<typeof signInSchema>;

export const requestEmailCode = {
  method: 'post',
  path: '/auth/email-code',
  summary: 'Mail a sign-in code',
  access: 'public',
  request: z.strictObject({ email: emailSchema, locale: localeSchema.default('en') }),
  response: z.object({}),
} satisfies Contract;

export const verifyEmailCode = {
  method: 'post',
  path: '/auth/email-code/verify',
  summary: 'Sign up or in with a mailed code',
  access: 'public',
  request: z.strictObject({
    email: emailSchema,
    code: emailCodeSchema,
    phoneName: phoneNameSchema,
    formerId: formerIdSchema,
  }),
  response: signInSchema,
} satisfies Contract;

export const signOut = {
  method: 'post',
  path: '/auth/sign-out',
  summary: 'Revoke the calling token',
  access: 'user',
  request: z.strictObject({}),
  response: z.object({}),
} satisfies Contract;

export const checkDeletion = {
  method: 'post',
  path: '/auth/deletion-check',
  summary: 'Answer 410 if the account that a signed-out phone holds a copy of was deleted',
  access: 'public',
  request: z.strictObject({ id: z.uuid() }),
  response: z.object({}),
} satisfies Contract;
