import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, instant } from '../columns';
import { owner } from '../owner';

/** One for each signed-in phone. */
export const sessions = pgTable(
  'sessions',
  {
    tokenHash: bytes().primaryKey(),
    id: uuid().notNull(),
    userId: owner(),
    phoneName: text(),
    createdAt: instant().notNull(),
    lastSeenAt: instant().notNull(),
  },
  (table) => [index('sessions_user').on(table.userId)],
);

/** Tells a deleted account's other phones to clear themselves. It names no user. */
export const deletedTokens = pgTable('deleted_tokens', {
  tokenHash: bytes().primaryKey(),
});

export const emailCodes = pgTable('email_codes', {
  emailHash: bytes().primaryKey(),
  codeHash: bytes().notNull(),
  triesLeft: integer().notNull(),
  expiresAt: instant().notNull(),
});

export const passkeys = pgTable(
  'passkeys',
  {
    /** The credential id, in base64url. */
    id: text().primaryKey(),
    userId: owner(),
    publicKey: bytes().notNull(),
    counter: bigint({ mode: 'number' }).notNull(),
    phoneName: text(),
    createdAt: instant().notNull(),
  },
  (table) => [index('passkeys_user').on(table.userId)],
);

export const passkeyChallenges = pgTable('passkey_challenges', {
  challenge: text().primaryKey(),
  /** Whom a new passkey is for, who may have no account yet. Null when signing in. */
  userId: uuid(),
  expiresAt: instant().notNull(),
});
