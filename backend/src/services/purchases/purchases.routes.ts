import { refreshPurchases, verifyPurchase } from '@pado/core/api/purchases';
import { route } from '../../http/route';
import { redeemReceipt, refreshStanding } from './purchases.service';

export const purchaseRoutes = [
  route(verifyPurchase, (dependencies, { user, input }) =>
    redeemReceipt(dependencies, user.id, input),
  ),
  route(refreshPurchases, (dependencies, { user }) => refreshStanding(dependencies, user.id)),
];
