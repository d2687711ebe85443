import type { Entry } from '@pado/core/model/entry';
import type { PlaceCategory } from '@pado/core/model/place';
import { clusterPlaces, type PlaceEntry } from '@pado/core/places/clusterPlaces';
import { MINUTE_MS } from '@pado/core/time/localTime';
import { readRows } from '../../database/content';
import type { Sql } from '../../database/Database';
import { readLocatedEntries } from '../../database/places';
import { patchRow } from '../../database/rows';
import type { Fix } from '../../device/Locator';
import type { Session } from '../session/Session';
import { readLocationAccess } from './access';

const TIME_LIMIT_MS = 20_000;
/** A fix says nothing of where the user was much earlier or later. */
const FIX_HOLDS_MS = 15 * MINUTE_MS;
const ENTRIES_BEHIND_A_SUGGESTION = 300;

export interface Sighting {
  fix: Fix;
  at: number;
}

/** Where the phone is, or null when location is off, denied, lost or slow. It never rejects. */
export async function locate(session: Session): Promise<Sighting | null> {
  const { locator, clock } = session.device;
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if ((await readLocationAccess(session)) !== 'on') return null;
    const timeUp = new Promise<null>((resolve) => {
      timer = setTimeout(() => resolve(null), TIME_LIMIT_MS);
    });
    const fix = await Promise.race([locator.currentFix(TIME_LIMIT_MS), timeUp]);
    return fix && { fix, at: clock.now() };
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}

async function categoryFor(sql: Sql, entry: Entry): Promise<PlaceCategory | null> {
  const earlier = await readLocatedEntries(sql, ENTRIES_BEHIND_A_SUGGESTION);
  const places = clusterPlaces<PlaceEntry>([entry, ...earlier], await readRows(sql, 'place'));
  return places.find((place) => place.entries.some(({ id }) => id === entry.id))?.category ?? null;
}

/**
 * Adds a position to an entry that is already saved, so Save never waits for one. An entry made
 * for an earlier time gets none. It never rejects: the entry is whole without a place.
 */
export async function attachLocation(
  session: Session,
  { id, createdAt }: Pick<Entry, 'id' | 'createdAt'>,
  begun: Promise<Sighting | null> | null = null,
): Promise<void> {
  const isAround = (instant: number): boolean => Math.abs(instant - createdAt) <= FIX_HOLDS_MS;
  let sighting = await begun;
  if (!(sighting && isAround(sighting.at)) && isAround(session.device.clock.now())) {
    sighting = await locate(session);
  }
  if (!sighting || !isAround(sighting.at)) return;

  const { fix } = sighting;
  await session.db
    .write(async (writer) => {
      const [entry] = await readRows(writer.sql, 'entry', [id]);
      if (!entry) return;
      const placeName = await categoryFor(writer.sql, { ...entry, ...fix });
      await patchRow(writer, 'entry', id, { ...fix, placeName });
    })
    .catch(() => undefined);
}
