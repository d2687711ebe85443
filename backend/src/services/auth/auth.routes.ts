import { checkDeletion, requestEmailCode, signOut, verifyEmailCode } from '@pado/core/api/auth';
import { ApiError } from '../../http/ApiError';
import { route } from '../../http/route';
import { wasDeleted } from '../account/formerAccounts';
import { spendIpLimit } from '../limits/limits.service';
import { sendCode, signInWithCode } from './emailCodes.service';
import { endSession } from './sessions.service';

export const authRoutes = [
  route(requestEmailCode, async (dependencies, { input, ip }) => {
    await spendIpLimit(dependencies, 'codesPerIp', ip);
    await sendCode(dependencies, input);
    return {};
  }),
  route(verifyEmailCode, async (dependencies, { input, ip }) => {
    await spendIpLimit(dependencies, 'signInsPerIp', ip);
    return signInWithCode(dependencies, input);
  }),
  route(signOut, async (dependencies, { user }) => {
    await endSession(dependencies, user.id, user.sessionId);
    return {};
  }),
  route(checkDeletion, async ({ db }, { input: { id } }) => {
    if (await wasDeleted(db, id))
      throw new ApiError('account_deleted', 'This account was deleted.');
    return {};
  }),
];
