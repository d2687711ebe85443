import { type Platform, productIdOf } from '@pado/core/model/subscription';
import type { Billing, Product, Purchase } from '../../frontend/src/device/Billing';

export const SHEET_ANSWERS = ['pay', 'cancel', 'defer', 'decline'] as const;
export const STORE_EVENTS = [
  'approve',
  'renew',
  'cancel',
  'failPayment',
  'expire',
  'refund',
] as const;
export type StoreEvent = (typeof STORE_EVENTS)[number];

export interface BillingSetting {
  /** The Apple or Google account that the phone is signed in to. */
  shopper: string;
  /** What happens on the store's payment sheet. */
  sheet: (typeof SHEET_ANSWERS)[number];
  reachable: boolean;
}

export interface FakeBilling extends Billing {
  setting: BillingSetting;
  /** Makes something happen to the shopper's subscription, and tells the app as a store would. */
  happen: (event: StoreEvent) => Promise<void>;
}

interface FakeBillingOptions {
  /** Where the store stand-in answers. It keeps the ledger and signs the receipts. */
  storeUrl: string;
  phone: { platform: Platform; region: string };
  isOnline?: () => boolean;
  setting?: BillingSetting;
}

export function newBillingSetting(): BillingSetting {
  return { shopper: crypto.randomUUID(), sheet: 'pay', reachable: true };
}

function productsIn(region: string): Product[] {
  const { currency, monthly, yearly } =
    region === 'KR'
      ? { currency: 'KRW', monthly: 5500, yearly: 44_000 }
      : { currency: 'USD', monthly: 4.99, yearly: 39.99 };
  const { format } = new Intl.NumberFormat('en-US', { style: 'currency', currency });
  return [
    { id: productIdOf('monthly'), price: monthly, displayPrice: format(monthly) },
    { id: productIdOf('yearly'), price: yearly, displayPrice: format(yearly) },
  ];
}

export function createFakeBilling(options: FakeBillingOptions): FakeBilling {
  const { storeUrl, phone, isOnline = () => true, setting = newBillingSetting() } = options;
  const listeners = new Set<() => void>();

  function reach(): void {
    if (!setting.reachable || !isOnline()) throw new Error('The store cannot be reached');
  }

  /** Every action answers with what the shopper then holds. */
  async function send(action: string, body: object = {}): Promise<Purchase[]> {
    const response = await fetch(`${storeUrl}/phone/${action}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ shopper: setting.shopper, platform: phone.platform, ...body }),
    });
    if (!response.ok) throw new Error(`The store answered ${response.status}`);
    return (await response.json()) as Purchase[];
  }

  async function purchases(): Promise<Purchase[]> {
    reach();
    return send('purchases');
  }

  return {
    setting,
    purchases,
    restore: purchases,
    async products() {
      reach();
      return productsIn(phone.region);
    },
    async buy(productId, accountId) {
      reach();
      if (setting.sheet === 'decline') throw new Error('The payment was declined');
      if (setting.sheet === 'cancel') return { status: 'cancelled', purchases: [] };
      const pending = setting.sheet === 'defer';
      const held = await send('buy', { productId, accountId, pending });
      return { status: pending ? 'pending' : 'purchased', purchases: held };
    },
    async finish(purchaseId) {
      reach();
      await send('finish', { purchaseId });
    },
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async happen(event) {
      await send('happen', { event });
      listeners.forEach((listener) => listener());
    },
  };
}
