import { getProfile } from '@pado/core/api/account';
import { route } from '../../http/route';
import { readProfile } from './profile.service';

export const accountRoutes = [
  route(getProfile, (dependencies, { user }) => readProfile(dependencies, user.id)),
];
