import {
  deleteAccount,
  getProfile,
  listPhones,
  removePhone,
  setEmail,
} from '@pado/core/api/account';
import { route } from '../../http/route';
import { endSession, readSessions } from '../auth/sessions.service';
import { changeEmail, eraseAccount } from './account.service';
import { readProfile } from './profile.service';

export const accountRoutes = [
  route(getProfile, (dependencies, { user }) => readProfile(dependencies, user.id)),
  route(deleteAccount, async (dependencies, { user }) => {
    await eraseAccount(dependencies, user.id);
    return {};
  }),
  route(setEmail, async (dependencies, { input, user }) => {
    await changeEmail(dependencies, user.id, input);
    return readProfile(dependencies, user.id);
  }),
  route(listPhones, (dependencies, { user }) => readSessions(dependencies, user)),
  route(removePhone, async (dependencies, { input, user }) => {
    await endSession(dependencies, user.id, input.id);
    return {};
  }),
];
