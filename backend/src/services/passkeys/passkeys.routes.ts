import {
  addPasskey,
  getCreationOptions,
  getRequestOptions,
  listPasskeys,
  registerPasskey,
  removePasskey,
  verifyPasskey,
} from '@pado/core/api/passkeys';
import { route } from '../../http/route';
import { readProfile } from '../account/profile.service';
import { spendIpLimit } from '../limits/limits.service';
import { creationOptions, requestOptions } from './challenges.service';
import { attachPasskey, signInWithPasskey, signUpWithPasskey } from './passkeys.service';
import { deletePasskey, readPasskeys } from './savedPasskeys.service';

export const passkeyRoutes = [
  route(getCreationOptions, async (dependencies, { input, user, ip }) => {
    await spendIpLimit(dependencies, 'signInsPerIp', ip);
    return creationOptions(dependencies, user?.id, input.formerId);
  }),
  route(registerPasskey, async (dependencies, { input, ip }) => {
    await spendIpLimit(dependencies, 'signInsPerIp', ip);
    return signUpWithPasskey(dependencies, input);
  }),
  route(getRequestOptions, async (dependencies, { ip }) => {
    await spendIpLimit(dependencies, 'signInsPerIp', ip);
    return requestOptions(dependencies);
  }),
  route(verifyPasskey, async (dependencies, { input, ip }) => {
    await spendIpLimit(dependencies, 'signInsPerIp', ip);
    return signInWithPasskey(dependencies, input);
  }),
  route(listPasskeys, ({ db }, { user }) => readPasskeys(db, user.id)),
  route(addPasskey, async (dependencies, { input, user }) => {
    await attachPasskey(dependencies, user.id, input);
    return readProfile(dependencies, user.id);
  }),
  route(removePasskey, async (dependencies, { input, user }) => {
    await deletePasskey(dependencies.db, user.id, input.id);
    return readProfile(dependencies, user.id);
  }),
];
