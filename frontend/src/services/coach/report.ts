import { writeReport } from '@pado/core/api/ai';
import type { RequestOf, ResponseOf } from '@pado/core/api/contract';
import { describePeriod } from '@pado/core/coach/describe';
import { addDays } from '@pado/core/time/localTime';
import type { Period } from '@pado/core/time/periods';
import type { Sql } from '../../database/Database';
import { addInsight, readEntriesChecksum, readInsights } from '../../database/insights';
import { deleteRows } from '../../database/rows';
import { currentAnalysis } from '../analysis/currentTriggers';
import { readReport } from '../charts/readCharts';
import type { Session } from '../session/Session';
import { askAi, askerOf, catchUpOnNotes, sharedNotes } from './askAi';
import { describeTriggers } from './triggerWording';

const LONGEST_PERIOD_DAYS = 31;

export type AiReport = ResponseOf<typeof writeReport> & { isOutdated: boolean };

/** Matched by their first day, because the current month's last day may still move. */
async function readVersions(sql: Sql, session: Session, { kind, range }: Period) {
  const { start } = range;
  const { locale } = session.preferences.getState();
  const rows = await readInsights(sql, kind, { start, end: addDays(start, LONGEST_PERIOD_DAYS) });
  return rows.filter((row) => row.periodStart === start && row.locale === locale);
}

export function readAiReport(session: Session, period: Period): Promise<AiReport | null> {
  return session.db.read(async (sql) => {
    const [latest] = await readVersions(sql, session, period);
    if (!latest) return null;
    const [headline = '', overview = '', patterns = '', suggestion = ''] = latest.text.split('\n');
    const isOutdated = latest.factors?.checksum !== (await readEntriesChecksum(sql, period.range));
    return { headline, overview, patterns, suggestion, isOutdated };
  });
}

/** Null for a period without entries. */
export async function reportRequest(
  session: Session,
  { kind, range }: Period,
): Promise<{ request: RequestOf<typeof writeReport>; noteEntryIds: string[] } | null> {
  const period = describePeriod(await readReport(session, { kind, range }));
  if (!period) return null;
  const { triggers } = await currentAnalysis(session, range.end);
  const strong = triggers.filter(({ grade }) => grade === 'strong');
  const { notes, noteEntryIds } = await sharedNotes(session, range);
  return {
    request: { period, notes, triggers: describeTriggers(strong), ...askerOf(session) },
    noteEntryIds,
  };
}

/** Writes the period's report, unless it has one and its entries are as they were. */
export async function writeAiReport(session: Session, period: Period): Promise<void> {
  const { kind, range } = period;
  if ((await readAiReport(session, period))?.isOutdated === false) return;
  await catchUpOnNotes(session);
  const checksum = await session.db.read((sql) => readEntriesChecksum(sql, range));
  const prepared = await reportRequest(session, period);
  if (!prepared) return;

  const { request, noteEntryIds } = prepared;
  const outdated = await session.db.read((sql) => readVersions(sql, session, period));
  const { headline, overview, patterns, suggestion } = await askAi(session, writeReport, request);
  await session.db.write(async (writer) => {
    await deleteRows(
      writer,
      'insight',
      outdated.map(({ id }) => id),
    );
    await addInsight(writer, {
      kind,
      periodStart: range.start,
      periodEnd: range.end,
      locale: request.locale,
      text: [headline, overview, patterns, suggestion].join('\n'),
      factors: { checksum, period: request.period },
      noteEntryIds,
    });
  });
}
