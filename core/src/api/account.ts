import { z } from 'zod';
import { profileSchema } from '../model/profile';
import type { Contract } from './contract';

export const getProfile = {
  method: 'get',
  path: '/account',
  summary: 'Read the signed-in account and its tier',
  access: 'user',
  request: z.strictObject({}),
  response: profileSchema,
} satisfies Contract;
