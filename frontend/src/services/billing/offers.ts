import { type Plan, PLANS, productIdOf } from '@pado/core/model/subscription';
import type { Billing } from '../../device/Billing';

export interface Offer {
  plan: Plan;
  displayPrice: string;
  /** Against twelve monthly payments, rounded down so that it never overstates. */
  percentSaved: number;
}

/** The plans on sale, at the store's own prices. Rejects when there are none. */
export async function readOffers(billing: Billing): Promise<Offer[]> {
  const products = await billing.products();
  const productOf = (plan: Plan) => products.find(({ id }) => id === productIdOf(plan));
  const yearByMonth = 12 * (productOf('monthly')?.price ?? 0);

  const offers = PLANS.flatMap((plan) => {
    const product = productOf(plan);
    if (!product) return [];
    const saves = plan === 'yearly' && product.price < yearByMonth;
    const percentSaved = saves ? Math.floor(100 - (100 * product.price) / yearByMonth) : 0;
    return [{ plan, displayPrice: product.displayPrice, percentSaved }];
  });
  if (offers.length === 0) throw new Error('The store sells no plan here.');
  return offers;
}
