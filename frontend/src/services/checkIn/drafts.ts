import { emptyDraft, type Draft } from '@pado/core/mood/draft';
import { MINUTE_MS, type LocalMoment } from '@pado/core/time/localTime';
import { v4 as uuid } from 'uuid';
import { readEntryCopy } from '../../database/copies';
import { defineLocalValue } from '../../database/localValue';
import type { Unsubscribe, Watched } from '../../device/Watched';
import type { Session } from '../session/Session';
import { currentMoment } from '../time';

/** How long an unfinished check-in still counts as "now". */
const STILL_NOW_MS = 30 * MINUTE_MS;

export const savedDraft = defineLocalValue<{ draft: Draft; touched: LocalMoment } | null>(
  'checkInDraft',
  null,
);

/** The unfinished check-in, if there is one. Left for long, it keeps the time it was felt. */
export async function openDraft({ db, device }: Session): Promise<Draft> {
  const saved = await db.read(savedDraft.read);
  // A keyboard can finish a syllable just after Save, and saving that id again would do nothing.
  const isSpent = saved && (await db.read((sql) => readEntryCopy(sql, saved.draft.id)));
  if (!saved || isSpent) return emptyDraft(uuid());
  const { draft, touched } = saved;
  const isStale = device.clock.now() - touched.createdAt > STILL_NOW_MS;
  return isStale ? { ...draft, moment: draft.moment ?? touched } : draft;
}

/** Stores every change, so that a killed app loses none. */
export function keepDraft({ db, device }: Session, draft: Watched<Draft>): Unsubscribe {
  return draft.subscribe((latest) => {
    const saved = { draft: latest, touched: currentMoment(device.clock) };
    // The draft is still on screen, and Save is where a failing disk gets reported.
    db.write((writer) => savedDraft.write(writer, saved)).catch(() => undefined);
  });
}

export function discardDraft({ db }: Session): Promise<void> {
  return db.write((writer) => savedDraft.write(writer, null));
}
