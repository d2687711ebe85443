import type { Entry } from '@pado/core/model/entry';
import { fieldsOf, type Draft } from '@pado/core/mood/draft';
import { readRows } from '../../database/content';
import { putRows } from '../../database/rows';
import { currentTier } from '../account/profile';
import { attachLocation, type Sighting } from '../location/locate';
import type { Session } from '../session/Session';
import { currentMoment } from '../time';
import { savedDraft } from './drafts';
import { readAllowance } from './limit';

export type CheckInSource = Exclude<Entry['source'], 'import'>;

interface CheckIn {
  draft: Draft;
  source: CheckInSource;
  /** The search that began when Check-in opened. Saving never waits for it. */
  locating: Promise<Sighting | null>;
}

const NOWHERE = { lat: null, lng: null, accuracy: null, placeName: null };

/** Saving the same draft again changes nothing. At the free limit the draft is kept. */
export async function saveCheckIn(
  session: Session,
  { draft, source, locating }: CheckIn,
): Promise<'saved' | 'overLimit'> {
  const now = currentMoment(session.device.clock);
  const entry: Entry = { id: draft.id, source, ...NOWHERE, ...fieldsOf(draft, now) };

  const outcome = await session.db.write(async (writer) => {
    if ((await readRows(writer.sql, 'entry', [entry.id])).length === 0) {
      const allowance = await readAllowance(writer.sql, currentTier(session), entry.localDate);
      if (allowance === 0) return 'overLimit';
      await putRows(writer, 'entry', [entry]);
    }
    await savedDraft.write(writer, null);
    return 'saved';
  });

  if (outcome === 'saved') void attachLocation(session, entry, locating);
  return outcome;
}
