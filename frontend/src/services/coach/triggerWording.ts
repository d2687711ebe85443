import { TRIGGER_WINDOW_DAYS, type Trigger } from '@pado/core/analysis/trigger';
import { MAX_TRIGGERS_SENT, wordTriggers, type Asker, type TriggerFacts } from '@pado/core/api/ai';
import { claimOf, describeTrigger } from '@pado/core/coach/describe';
import type { Locale } from '@pado/core/model/settings';
import { lastDays } from '@pado/core/time/localTime';
import { z } from 'zod';
import { addInsight, readInsights } from '../../database/insights';
import type { Session } from '../session/Session';
import { today } from '../time';
import { askAi, askerOf } from './askAi';

/** How long a sentence is shown for, provided that its claim still holds. */
const KEPT_DAYS = 14;

/** The claim behind each line of the insight's text. */
const factorsSchema = z.object({ claims: z.array(z.string()) }).catch({ claims: [] });

export function describeTriggers(triggers: Trigger[]): TriggerFacts[] {
  return triggers.slice(0, MAX_TRIGGERS_SENT).map(describeTrigger);
}

/** The AI's latest sentence for each claim. */
export async function readTriggerWording(
  { db, device }: Session,
  locale: Locale,
): Promise<Map<string, string | undefined>> {
  const range = lastDays(KEPT_DAYS, today(device.clock));
  const rows = await db.read((sql) => readInsights(sql, 'trigger', range));
  const oldestFirst = rows.filter((row) => row.locale === locale).reverse();
  return new Map(
    oldestFirst.flatMap(({ text, factors }) => {
      const lines = text.split('\n');
      return factorsSchema.parse(factors).claims.map((claim, line) => [claim, lines[line]]);
    }),
  );
}

export async function keepTriggerWording(
  { db, device }: Session,
  { triggers, locale }: Asker & { triggers: TriggerFacts[] },
  sentences: string[],
  noteEntryIds: string[] = [],
): Promise<void> {
  if (sentences.length === 0) return;
  const { start: periodStart, end: periodEnd } = lastDays(TRIGGER_WINDOW_DAYS, today(device.clock));
  const wording = {
    locale,
    text: sentences.join('\n'),
    factors: { claims: triggers.map(claimOf) },
  };
  await db.write((writer) =>
    addInsight(writer, { kind: 'trigger', periodStart, periodEnd, noteEntryIds, ...wording }),
  );
}

export async function rewordTriggers(session: Session, triggers: Trigger[]): Promise<void> {
  const request = { triggers: describeTriggers(triggers), ...askerOf(session) };
  const reply = await askAi(session, wordTriggers, request);
  await keepTriggerWording(session, request, reply.triggers);
}
