import { pgTable, uuid } from 'drizzle-orm/pg-core';
import { bytes, instant } from '../columns';

export const users = pgTable('users', {
  id: uuid().primaryKey(),
  /** Both are null while the account has only a passkey. */
  emailHash: bytes().unique('users_email_hash_unique'),
  sealedEmail: bytes(),
  premiumUntil: instant(),
  createdAt: instant().notNull(),
});

/** Tells a deleted account from one lost in a restore. An id is random, so its hash names nobody. */
export const deletedAccounts = pgTable('deleted_accounts', {
  idHash: bytes().primaryKey(),
});
