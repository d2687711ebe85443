import { findTriggers } from '@pado/core/analysis/findTriggers';
import { TRIGGER_WINDOW_DAYS, type Trigger } from '@pado/core/analysis/trigger';
import type { Entry } from '@pado/core/model/entry';
import { lastDays, type LocalDate } from '@pado/core/time/localTime';
import { readRows } from '../../database/content';
import type { Database, Topic } from '../../database/Database';
import { readEntries } from '../../database/entries';
import { perSession } from '../session/perSession';
import type { Session } from '../session/Session';
import { today } from '../time';

/** The writes that change the analysis. */
export const ANALYSIS_TOPICS: readonly Topic[] = ['entry', 'place'];

export interface Analysis {
  /** What was analysed, oldest first. */
  entries: Entry[];
  triggers: Trigger[];
}

const analysesOf = perSession(({ db, onEnd }) => {
  const byLastDate = new Map<LocalDate, Promise<Analysis>>();
  onEnd(db.onChange(ANALYSIS_TOPICS, () => byLastDate.clear()));
  return byLastDate;
});

async function analyse(db: Database, lastDate: LocalDate): Promise<Analysis> {
  const { entries, namedPlaces } = await db.read(async (sql) => ({
    entries: await readEntries(sql, lastDays(TRIGGER_WINDOW_DAYS, lastDate)),
    namedPlaces: await readRows(sql, 'place'),
  }));
  return { entries, triggers: findTriggers(entries, namedPlaces) };
}

/** The last 90 days, analysed when first asked for. A write only forgets it, so saving is free. */
export function currentAnalysis(
  session: Session,
  date: LocalDate = today(session.device.clock),
): Promise<Analysis> {
  const analyses = analysesOf(session);
  const kept = analyses.get(date);
  if (kept) return kept;

  const analysis = analyse(session.db, date);
  analyses.set(date, analysis);
  analysis.catch(() => analyses.delete(date));
  return analysis;
}

export async function currentTriggers(session: Session): Promise<Trigger[]> {
  return (await currentAnalysis(session)).triggers;
}
