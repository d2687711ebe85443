import { productIdOf } from '@pado/core/model/subscription';
import type { StoreApi } from 'zustand/vanilla';
import type { Billing, Product, Purchase } from '../../frontend/src/device/Billing';
import type { Device } from '../../frontend/src/device/Device';
import type { Memory } from './memory';

export type StoreEvent = 'approve' | 'renew' | 'cancel' | 'failPayment' | 'expire' | 'refund';

export interface BillingState {
  /** The Apple or Google account that the phone is signed in to. It gets one when it first buys. */
  shopper: string | null;
  /** What happens on the store's payment sheet. */
  sheet: 'pay' | 'cancel' | 'defer' | 'decline';
  reachable: boolean;
}

export interface FakeBilling extends Billing {
  state: StoreApi<BillingState>;
  /** Makes something happen to the shopper's subscription, and tells the app as a store would. */
  happen: (event: StoreEvent) => Promise<void>;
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

/** The phone's side of the store stand-in, which keeps the ledger and signs the receipts. */
export function createFakeBilling(
  memory: Memory,
  { apiUrl, info, online }: Pick<Device, 'apiUrl' | 'info' | 'online'>,
): FakeBilling {
  const state = memory<BillingState>('billing', { shopper: null, sheet: 'pay', reachable: true });
  const listeners = new Set<() => void>();

  function reach(): void {
    if (!state.getState().reachable || !online.getState())
      throw new Error('The store cannot be reached');
  }

  /** Every action answers with what the shopper then holds. */
  async function send(action: string, body: object = {}): Promise<Purchase[]> {
    const { shopper } = state.getState();
    if (!shopper) return [];
    const response = await fetch(`${apiUrl}/dev/store/phone/${action}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ shopper, platform: info.platform, ...body }),
    });
    if (!response.ok) throw new Error(`The store answered ${response.status}`);
    return (await response.json()) as Purchase[];
  }

  async function purchases(): Promise<Purchase[]> {
    reach();
    return send('purchases');
  }

  return {
    state,
    purchases,
    restore: purchases,
    async products() {
      reach();
      return productsIn(info.region);
    },
    async buy(productId, accountId) {
      reach();
      const { sheet, shopper } = state.getState();
      if (sheet === 'decline') throw new Error('The payment was declined');
      if (sheet === 'cancel') return { status: 'cancelled', purchases: [] };
      state.setState({ shopper: shopper ?? crypto.randomUUID() });
      const pending = sheet === 'defer';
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
