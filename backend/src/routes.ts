import type { Route } from './http/route';
import { accountRoutes } from './services/account/account.routes';
import { aiRoutes } from './services/ai/ai.routes';
import { authRoutes } from './services/auth/auth.routes';
import { passkeyRoutes } from './services/passkeys/passkeys.routes';
import { purchaseRoutes } from './services/purchases/purchases.routes';
import { supportRoutes } from './services/support/support.routes';
import { syncRoutes } from './services/sync/sync.routes';

export const routes: Route[] = [
  // Every route of the API. The OpenAPI document and the route tests read this list.
  ...authRoutes,
  ...passkeyRoutes,
  ...accountRoutes,
  ...purchaseRoutes,
  ...supportRoutes,
  ...syncRoutes,
  ...aiRoutes,
];
