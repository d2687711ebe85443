import { randomBytes, randomInt } from 'node:crypto';
import { planOf, type Platform } from '@pado/core/model/subscription';
import { DAY_MS, MINUTE_MS } from '@pado/core/time/localTime';
import type { StoreEvent } from '../billing';

const GRACE_MS = 16 * DAY_MS;

export interface Shopper {
  platform: Platform;
  shopper: string;
}

export interface Order extends Shopper {
  productId: string;
  accountId?: string;
  pending?: boolean;
}

export interface Sale extends Order {
  /** Apple's original transaction id, or Google's purchase token. */
  id: string;
  expiresAt: number;
  graceUntil?: number;
  refundedAt?: number;
  renews: boolean;
  finished: boolean;
}

export type SaleState = 'pending' | 'active' | 'grace' | 'onHold' | 'expired' | 'refunded';

/** What both stand-in stores have sold: one subscription a shopper. */
export class Ledger {
  private readonly sales = new Map<string, Sale>();

  constructor(private readonly now: () => number) {}

  find(platform: Platform, id: string): Sale | undefined {
    const sale = this.sales.get(id);
    return sale?.platform === platform ? sale : undefined;
  }

  latestOf({ platform, shopper }: Shopper): Sale | undefined {
    return [...this.sales.values()].findLast(
      (sale) => sale.platform === platform && sale.shopper === shopper,
    );
  }

  stateOf(sale: Sale): SaleState {
    if (sale.pending) return 'pending';
    if (sale.refundedAt) return 'refunded';
    if (sale.graceUntil) return sale.graceUntil > this.now() ? 'grace' : 'onHold';
    return sale.expiresAt > this.now() ? 'active' : 'expired';
  }

  isRunning(sale: Sale): boolean {
    return ['active', 'grace'].includes(this.stateOf(sale));
  }

  sell(order: Order): Sale {
    const earlier = this.latestOf(order);
    if (earlier && this.isRunning(earlier)) return earlier;
    // When a lapsed subscriber returns, Apple keeps the old id and Google issues a new one.
    const id =
      order.platform === 'ios'
        ? (earlier?.id ?? `20${randomInt(1e13, 1e14)}`)
        : randomBytes(96).toString('base64url');
    const expiresAt = this.now() + periodOf(order);
    const sale = { ...order, id, expiresAt, renews: true, finished: false };
    this.sales.set(id, sale);
    return sale;
  }

  happen(sale: Sale, event: StoreEvent): void {
    const justNow = this.now() - MINUTE_MS;
    const changes: Record<StoreEvent, Partial<Sale>> = {
      approve: { pending: false },
      renew: {
        expiresAt: Math.max(sale.expiresAt, justNow) + periodOf(sale),
        graceUntil: undefined,
        refundedAt: undefined,
        renews: true,
        // Only Apple makes a new transaction of each renewal.
        finished: sale.platform === 'android' && sale.finished,
      },
      cancel: { renews: false },
      failPayment: { expiresAt: justNow, graceUntil: justNow + GRACE_MS },
      expire: { expiresAt: justNow, graceUntil: undefined, renews: false },
      refund: { refundedAt: justNow, renews: false },
    };
    Object.assign(sale, changes[event]);
  }
}

function periodOf({ productId }: Order): number {
  return (planOf(productId) === 'yearly' ? 365 : 30) * DAY_MS;
}
