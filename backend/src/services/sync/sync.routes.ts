import { pullRows, pushRows } from '@pado/core/api/sync';
import { route } from '../../http/route';
import { pull } from './pull.service';
import { push } from './push.service';

export const syncRoutes = [
  route(pushRows, (dependencies, { input, user }) => push(dependencies, user.id, input)),
  route(pullRows, (dependencies, { input, user }) => pull(dependencies, user.id, input.since)),
];
