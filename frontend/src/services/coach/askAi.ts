import { MAX_NOTES_SENT, type Asker } from '@pado/core/api/ai';
import type { Contract, RequestOf, ResponseOf } from '@pado/core/api/contract';
import { TYPED_NOTE_LIMIT } from '@pado/core/model/entry';
import type { DateRange } from '@pado/core/time/localTime';
import { readLatestNotes } from '../../database/insights';
import { countUnsent } from '../../database/unsentRows';
import { ApiError } from '../api/ApiError';
import type { Session } from '../session/Session';
import { syncNow } from '../sync/syncNow';
import { currentMoment } from '../time';

const HALF_AN_EMOJI = /[\ud800-\udbff]$/;

export function askerOf({ preferences, device }: Session): Asker {
  return {
    locale: preferences.getState().locale,
    utcOffset: currentMoment(device.clock).utcOffset,
  };
}

/** Before a request with notes is made: another phone may have deleted them, or stopped sharing. */
export async function catchUpOnNotes(session: Session): Promise<void> {
  if (session.settings.getState().notesConsent) await syncNow(session);
}

/** The latest notes of these days, or none unless the user shares them. */
export async function sharedNotes(
  { settings, db }: Session,
  range: DateRange,
): Promise<{ notes: string[]; noteEntryIds: string[] }> {
  const rows = settings.getState().notesConsent
    ? await db.read((sql) => readLatestNotes(sql, range, MAX_NOTES_SENT))
    : [];
  return {
    notes: rows.map(({ note }) => note.slice(0, TYPED_NOTE_LIMIT).replace(HALF_AN_EMOJI, '')),
    noteEntryIds: rows.map(({ id }) => id),
  };
}

/** The phone's one way to the AI. Nothing leaves without consent as it stands at that moment. */
export async function askAi<Route extends Contract>(
  session: Session,
  route: Route,
  request: RequestOf<Route> & Asker & { notes?: string[] },
): Promise<ResponseOf<Route>> {
  // The server checks its own copy of the consent, so a new one must get there first.
  if (await session.db.read((sql) => countUnsent(sql, 'setting'))) await syncNow(session);
  const { aiConsent, notesConsent } = session.settings.getState();
  if (!aiConsent || (request.notes?.length && !notesConsent))
    throw new ApiError('consent_required');
  return session.api.call(route, request);
}
