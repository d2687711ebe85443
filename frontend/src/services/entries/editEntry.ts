import { changesBetween, fieldsOf, type Draft } from '@pado/core/mood/draft';
import { patchRow } from '../../database/rows';
import type { Session } from '../session/Session';
import { currentMoment } from '../time';

/**
 * Writes only what the user changed, so whatever synced in while they edited stays. False means
 * that the entry was deleted meanwhile.
 */
export async function editEntry(
  { db, device }: Session,
  before: Draft,
  after: Draft,
): Promise<boolean> {
  const now = currentMoment(device.clock);
  const changes = changesBetween(fieldsOf(before, now), fieldsOf(after, now));
  return db.write((writer) => patchRow(writer, 'entry', after.id, changes));
}
