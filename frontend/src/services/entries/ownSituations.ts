import { allSituationKeys, type OwnSituation, type SituationKey } from '@pado/core/model/situation';
import { tidyText } from '@pado/core/text/typedText';
import { foldName } from '@pado/core/transfer/stableIds';
import { v4 as uuid } from 'uuid';
import { patchRow, putRows } from '../../database/rows';
import { situationName } from '../../i18n/moodWords';
import type { Session } from '../session/Session';

export const SITUATION_NAME_LIMIT = 24;

/** The situation that already goes by this name, whether built in, shown or hidden. */
export function findSituation(session: Session, name: string): SituationKey | undefined {
  const own = session.situations.getState();
  const { locale } = session.preferences.getState();
  return allSituationKeys(own).find(
    (key) => foldName(situationName(locale, own, key)) === foldName(name),
  );
}

export async function changeSituation(
  { db }: Session,
  { id, ...changes }: Partial<OwnSituation> & { id: string },
): Promise<void> {
  await db.write((writer) => patchRow(writer, 'situation', id, changes));
}

/** Adding a name that exists brings that situation back, so one thing is never counted as two. */
export async function addSituation(session: Session, name: string): Promise<SituationKey> {
  const existing = findSituation(session, name);
  if (existing) {
    await changeSituation(session, { id: existing, hidden: false });
    return existing;
  }
  const added = { id: uuid(), name: tidyText(name), hidden: false };
  await session.db.write((writer) => putRows(writer, 'situation', [added]));
  return added.id;
}
