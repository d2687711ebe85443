import type { Unsubscribe } from './Watched';

export interface Product {
  id: string;
  /** As the store writes it, in the shopper's currency: "₩5,500". */
  displayPrice: string;
  price: number;
}

export interface Purchase {
  id: string;
  /** Apple's signed transaction or Google's purchase token. Only the server judges it. */
  receipt: string;
  finished: boolean;
}

export interface BuyResult {
  /** `pending` awaits a parent's approval or a payment made elsewhere. */
  status: 'purchased' | 'pending' | 'cancelled';
  purchases: Purchase[];
}

/** The platform's own store. Every call rejects when the store fails or cannot be reached. */
export interface Billing {
  products: () => Promise<Product[]>;
  /** The store writes the account's id into the receipt, which ties the two together. */
  buy: (productId: string, accountId: string) => Promise<BuyResult>;
  /** Running subscriptions and unfinished purchases. Never prompts. */
  purchases: () => Promise<Purchase[]>;
  /** The same, fetched afresh. May ask for the store's password, so it needs a tap. */
  restore: () => Promise<Purchase[]>;
  /** Reports delivery. Until then Apple offers the purchase again, and Google refunds it in 3 days. */
  finish: (purchaseId: string) => Promise<void>;
  /** Hears what happens outside `buy`: an approval, a renewal, a refund. */
  onChange: (listener: () => void) => Unsubscribe;
}
