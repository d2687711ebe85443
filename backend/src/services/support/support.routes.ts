import { sendTicket } from '@pado/core/api/support';
import { route } from '../../http/route';
import { openTicket } from './support.service';

export const supportRoutes = [
  route(sendTicket, (dependencies, { user, input }) => openTicket(dependencies, user, input)),
];
