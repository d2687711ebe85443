import { z } from 'zod';
import { profileSchema } from '../model/profile';
import { instantSchema } from '../time/localTime';
import { emailCodeSchema, emailSchema } from './auth';
import type { Contract } from './contract';

const phoneSchema = z.object({
  id: z.uuid(),
  name: z.string().nullable(),
  /** To the nearest hour. */
  lastSeenAt: instantSchema,
  isCurrent: z.boolean(),
});
export type Phone = z.infer<typeof phoneSchema>;

export const getProfile = {
  method: 'get',
  path: '/account',
  summary: 'Read the signed-in account and its tier',
  access: 'user',
  request: z.strictObject({}),
  response: profileSchema,
} satisfies Contract;

export const deleteAccount = {
  method: 'delete',
  path: '/account',
  summary: 'Delete the account and everything in it',
  access: 'user',
  request: z.strictObject({}),
  response: z.object({}),
} satisfies Contract;

export const setEmail = {
  method: 'post',
  path: '/account/email',
  summary: "Add or change the account's address, with a code mailed to the new one",
  access: 'user',
  request: z.strictObject({ email: emailSchema, code: emailCodeSchema }),
  response: profileSchema,
} satisfies Contract;

export const listPhones = {
  method: 'get',
  path: '/account/phones',
  summary: 'List the signed-in phones, the calling one first',
  access: 'user',
  request: z.strictObject({}),
  response: z.array(phoneSchema),
} satisfies Contract;

export const removePhone = {
  method: 'delete',
  path: '/account/phones',
  summary: 'Sign a phone out',
  access: 'user',
  request: z.strictObject({ id: z.uuid() }),
  response: z.object({}),
} satisfies Contract;
