import { wordInsight } from '@pado/core/api/ai';
import type { RequestOf } from '@pado/core/api/contract';
import type { Finding } from '@pado/core/coach/observation';
import { lastDays } from '@pado/core/time/localTime';
import { createStore } from 'zustand/vanilla';
import { addInsight } from '../../database/insights';
import { oneAtATime } from '../oneAtATime';
import { perSession } from '../session/perSession';
import type { Session } from '../session/Session';
import { whenAwake } from '../session/whenAwake';
import { today } from '../time';
import { askAi, askerOf, catchUpOnNotes, sharedNotes } from './askAi';
import { dailyChoices, readDailyInsight } from './dailyInsight';
import { keepTriggerWording } from './triggerWording';

const NOTE_DAYS = 7;

export const wordingStatusOf = perSession(() =>
  createStore<{ isWriting: boolean; error: unknown }>(() => ({ isWriting: false, error: null })),
);

export async function insightRequest(
  session: Session,
  { observation }: Finding,
): Promise<{ request: RequestOf<typeof wordInsight>; noteEntryIds: string[] }> {
  const { triggers } = await session.db.read(dailyChoices.read);
  const days = lastDays(NOTE_DAYS, today(session.device.clock));
  const { notes, noteEntryIds } = await sharedNotes(session, days);
  return { request: { observation, notes, triggers, ...askerOf(session) }, noteEntryIds };
}

async function wordIfDue(session: Session): Promise<void> {
  const insight = session.settings.getState().aiConsent ? await readDailyInsight(session) : null;
  if (!insight?.choice.finding || insight.text !== null) return;

  wordingStatusOf(session).setState({ isWriting: true });
  await catchUpOnNotes(session);
  const { request, noteEntryIds } = await insightRequest(session, insight.choice.finding);
  const { text, triggers } = await askAi(session, wordInsight, request);
  const { date } = insight.choice;
  const wording = { locale: request.locale, text, factors: insight.choice, noteEntryIds };
  await session.db.write((writer) =>
    addInsight(writer, { kind: 'daily', periodStart: date, periodEnd: date, ...wording }),
  );
  await keepTriggerWording(session, request, triggers, noteEntryIds);
}

const runnerOf = perSession((session) => {
  const finish = (error: unknown) => wordingStatusOf(session).setState({ isWriting: false, error });
  return oneAtATime(() => wordIfDue(session).then(() => finish(null), finish));
});

/**
 * One call words today's insight and the triggers with it; after that this does nothing. It never
 * rejects: a failure goes into the status.
 */
export function wordDailyInsight(session: Session): Promise<void> {
  return runnerOf(session)();
}

/** Tries whenever the call may newly be due, or newly able to succeed. */
export function keepInsightWorded(session: Session): void {
  const { db, settings, preferences, profile, onEnd } = session;
  const attempt = () => void wordDailyInsight(session);
  onEnd(db.onChange([dailyChoices.topic], attempt));
  for (const watched of [settings, preferences, profile]) onEnd(watched.subscribe(attempt));
  whenAwake(session, () => wordDailyInsight(session));
}
