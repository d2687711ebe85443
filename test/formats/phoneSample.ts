import { findCopies } from '../../frontend/src/database/copies';
import { listEntries } from '../../frontend/src/database/entries';
import { openDraft } from '../../frontend/src/services/checkIn/drafts';
import type { Session } from '../../frontend/src/services/session/Session';
import { bookmark } from '../../frontend/src/services/sync/pull';
import { readRecoveryCode } from '../../frontend/src/services/sync/recovery';

export const DUMP_FILE = new URL('samples/phone-1.sql', import.meta.url);
export const EXPECTED_FILE = new URL('samples/phone-1.json', import.meta.url);

/** What the app reads from a phone's database. */
export async function readPhone(session: Session): Promise<object> {
  const { db, profile, settings } = session;
  return {
    installId: db.installId,
    profile: profile.getState(),
    settings: settings.getState(),
    recoveryCode: await readRecoveryCode(session),
    draft: await openDraft(session),
    bookmark: await db.read(bookmark.read),
    history: await db.read((sql) => listEntries(sql, undefined)),
    copies: await db.read((sql) => findCopies(sql, undefined)),
  };
}
