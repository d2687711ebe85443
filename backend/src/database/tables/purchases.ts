import { PLANS, PLATFORMS, RENEWALS } from '@pado/core/model/subscription';
import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { owner } from '../owner';

/** One row a subscription, as its store last described it. */
export const purchases = pgTable(
  'purchases',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owner(),
    platform: text({ enum: PLATFORMS }).notNull(),
    platformTxId: text().notNull(),
    plan: text({ enum: PLANS }).notNull(),
    renewal: text({ enum: RENEWALS }).notNull(),
    expiresAt: instant().notNull(),
    /** When to ask the store again. Null once it has long lapsed. */
    recheckAt: instant(),
  },
  (table) => [
    unique('purchases_one_account').on(table.platform, table.platformTxId),
    index('purchases_user').on(table.userId),
    index('purchases_recheck').on(table.recheckAt),
  ],
);
