import { PLANS, productIdOf } from '@pado/core/model/subscription';
import type { Billing } from '../device/Billing';
import PadoBilling from './specs/NativePadoBilling';

export const billing: Billing = {
  products: () => PadoBilling.products(PLANS.map(productIdOf)),
  buy: (productId, accountId) => PadoBilling.buy(productId, accountId),
  purchases: () => PadoBilling.purchases(),
  restore: () => PadoBilling.restore(),
  finish: (purchaseId) => PadoBilling.finish(purchaseId),
  onChange: (listener) => {
    const subscription = PadoBilling.onPurchasesChanged(listener);
    return () => subscription.remove();
  },
};
