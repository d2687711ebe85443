import { requestEmailCode, signOut, verifyEmailCode } from '@pado/core/api/auth';
import { route } from '../../http/route';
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
];
