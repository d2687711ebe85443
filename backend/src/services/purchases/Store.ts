import type { Platform, Subscription } from '@pado/core/model/subscription';

/** What a store says about one of Pado's subscriptions at this moment. */
export interface StoreRecord extends Subscription {
  /** Stays the same through renewals. */
  platformTxId: string;
  /** The account the app named when buying. Purchases made outside the app name none. */
  accountId: string | undefined;
  entitled: boolean;
}

/** Both calls give null for what the store disowns, and reject when it cannot answer. */
export interface Store {
  verify: (receipt: string) => Promise<StoreRecord | null>;
  lookUp: (platformTxId: string) => Promise<StoreRecord | null>;
}

/** A server may be set up for one store, both or neither. */
export type Stores = Partial<Record<Platform, Store>>;
