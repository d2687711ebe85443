import { tendencies } from '@pado/core/actions/whatHelps';
import { TRIGGER_WINDOW_DAYS } from '@pado/core/analysis/trigger';
import type { TriggerFacts } from '@pado/core/api/ai';
import { chooseFinding, TOPIC_REST_DAYS } from '@pado/core/coach/chooseFinding';
import { findingSchema, type Finding } from '@pado/core/coach/observation';
import { lastDays, localDateSchema, type LocalDate } from '@pado/core/time/localTime';
import { z } from 'zod';
import type { Sql } from '../../database/Database';
import { readHealthDays } from '../../database/healthDays';
import { readEntriesChecksum, readInsights } from '../../database/insights';
import { defineLocalValue } from '../../database/localValue';
import { currentAnalysis, currentTriggers } from '../analysis/currentTriggers';
import type { Session } from '../session/Session';
import { today } from '../time';
import { learnFromTrackRecords } from './trackRecords';
import { describeTriggers } from './triggerWording';

/** A day's finding. It stands until an entry made by `asOf` changes, or any entry if that is null. */
const choiceSchema = z.object({
  date: localDateSchema,
  finding: findingSchema.nullable(),
  asOf: z.number().nullable(),
  checksum: z.number(),
});
type Choice = z.infer<typeof choiceSchema>;

export interface DailyInsight {
  choice: Choice;
  /** The AI's wording in the current language. */
  text: string | null;
}

/** This phone's recent choices, and the triggers as they stood at the latest. */
export const dailyChoices = defineLocalValue<{ choices: Choice[]; triggers: TriggerFacts[] }>(
  'dailyChoices',
  { choices: [], triggers: [] },
);

const windowOf = (date: LocalDate) => lastDays(TRIGGER_WINDOW_DAYS, date);

/** The choices that the AI worded, on any of the user's phones. */
async function readWorded(sql: Sql, days: number, end: LocalDate) {
  const rows = await readInsights(sql, 'daily', lastDays(days, end));
  return rows.flatMap(({ factors, text, locale }) => {
    const choice = choiceSchema.safeParse(factors).data;
    return choice ? { choice, text, locale } : [];
  });
}

/** Null while today's is yet to be chosen. It runs no analysis. */
export function readDailyInsight({
  db,
  device,
  preferences,
}: Session): Promise<DailyInsight | null> {
  const date = today(device.clock);
  return db.read(async (sql) => {
    const worded = await readWorded(sql, 1, date);
    const own = (await dailyChoices.read(sql)).choices.filter((choice) => choice.date === date);
    for (const choice of [...worded.map((row) => row.choice), ...own]) {
      if (choice.checksum !== (await readEntriesChecksum(sql, windowOf(date), choice.asOf)))
        continue;
      const wording = worded.find(
        (row) =>
          row.locale === preferences.getState().locale &&
          JSON.stringify(row.choice.finding) === JSON.stringify(choice.finding),
      );
      return { choice, text: wording?.text ?? null };
    }
    return null;
  });
}

async function findSomethingNew(session: Session, date: LocalDate): Promise<Finding | null> {
  const { entries, triggers } = await currentAnalysis(session, date);
  const records = await learnFromTrackRecords(session);
  const { healthDays, own, worded } = await session.db.read(async (sql) => ({
    healthDays: await readHealthDays(sql, windowOf(date)),
    own: await dailyChoices.read(sql),
    worded: await readWorded(sql, TOPIC_REST_DAYS, date),
  }));
  const told = [...own.choices, ...worded.map(({ choice }) => choice)].flatMap((past) =>
    past.finding ? { topic: past.finding.topic, date: past.date } : [],
  );
  const life = { today: date, entries, healthDays, triggers, tendencies: tendencies(records) };
  return chooseFinding(life, told);
}

export async function chooseDailyInsight(session: Session): Promise<DailyInsight> {
  const { db, device } = session;
  const date = today(device.clock);
  const now = device.clock.now();
  // These come first, so that a change made during the analysis makes the choice stale.
  const untilNow = await db.read((sql) => readEntriesChecksum(sql, windowOf(date), now));
  const allDay = await db.read((sql) => readEntriesChecksum(sql, windowOf(date)));

  const finding = await findSomethingNew(session, date);
  const basis = finding ? { asOf: now, checksum: untilNow } : { asOf: null, checksum: allDay };
  const choice = choiceSchema.parse({ date, finding, ...basis });
  const triggers = describeTriggers(await currentTriggers(session));
  await db.write(async (writer) => {
    const { choices } = await dailyChoices.read(writer.sql);
    const earlier = choices.filter((past) => past.date !== date).slice(-TOPIC_REST_DAYS);
    await dailyChoices.write(writer, { choices: [...earlier, choice], triggers });
  });
  return { choice, text: null };
}
