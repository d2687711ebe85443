import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

// Codegen reads this file alone, so it repeats the shapes in `device/Billing.ts`.
type Product = { id: string; displayPrice: string; price: number };
type Purchase = { id: string; receipt: string; finished: boolean };
type BuyResult = { status: 'purchased' | 'pending' | 'cancelled'; purchases: Purchase[] };

export interface Spec extends TurboModule {
  products(productIds: string[]): Promise<Product[]>;
  buy(productId: string, accountId: string): Promise<BuyResult>;
  purchases(): Promise<Purchase[]>;
  restore(): Promise<Purchase[]>;
  finish(purchaseId: string): Promise<void>;
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PadoBilling');
