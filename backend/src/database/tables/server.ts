import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { bytes, instant } from '../columns';

export const rateLimits = pgTable('rate_limits', {
  /** A keyed hash of the limit's name and of whom it counts. */
  key: bytes().primaryKey(),
  count: integer().notNull(),
  expiresAt: instant().notNull(),
});

/** Lets a server notice at start-up that it was given the wrong keys for this database. */
export const keyFingerprints = pgTable('key_fingerprints', {
  name: text().primaryKey(),
  fingerprint: bytes().notNull(),
});
