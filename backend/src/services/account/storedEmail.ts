import { SEALED } from '../../database/sealedColumns';
import type { Keys } from '../../keys';

// Who keeps a mood diary is itself private, so an address is stored sealed and found by its hash.

const { contextOf } = SEALED.email;

export const hashEmail = (keys: Keys, email: string): Buffer => keys.hash('email', email);

export function emailColumns(
  keys: Keys,
  userId: string,
  email: string,
): { emailHash: Buffer; sealedEmail: Buffer } {
  return { emailHash: hashEmail(keys, email), sealedEmail: keys.seal(email, contextOf(userId)) };
}

export function openEmail(keys: Keys, userId: string, sealedEmail: Buffer): string {
  return keys.open(sealedEmail, contextOf(userId));
}
