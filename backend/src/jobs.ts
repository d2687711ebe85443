import type { Job } from './scheduler';
import { deletePastUsage } from './services/ai/quota';
import { deleteExpired } from './services/auth/deleteExpired';
import { followPurchases } from './services/purchases/followPurchases';
import { mailWaitingTickets } from './services/support/support.service';
import { purgeTombstones } from './services/sync/purgeTombstones';

/** Housekeeping, by name. Each runs every ten minutes, on one server at a time. */
export const jobs: Record<string, Job> = {
  deleteExpired,
  mailWaitingTickets,
  followPurchases,
  purgeTombstones,
  deletePastUsage,
};
