import type { chooseActions, wordInsight, writeReport } from '@pado/core/api/ai';
import type { RequestOf } from '@pado/core/api/contract';
import { lastDays } from '@pado/core/time/localTime';
import { listLatestEntries } from '../../database/entries';
import type { Session } from '../session/Session';
import { today } from '../time';
import { chooseDailyInsight, readDailyInsight } from './dailyInsight';
import { actionsRequest } from './recommend';
import { reportRequest } from './report';
import { insightRequest } from './wordDailyInsight';

export const REQUEST_KINDS = ['insight', 'actions', 'report'] as const;
export type RequestKind = (typeof REQUEST_KINDS)[number];
export type AiRequest = RequestOf<typeof wordInsight | typeof chooseActions | typeof writeReport>;

/** What would be sent now, made by the very code that sends it. Null if there is nothing to ask. */
export async function nextRequest(session: Session, kind: RequestKind): Promise<AiRequest | null> {
  switch (kind) {
    case 'insight': {
      const { choice } = (await readDailyInsight(session)) ?? (await chooseDailyInsight(session));
      return choice.finding && (await insightRequest(session, choice.finding)).request;
    }
    case 'actions': {
      const [latest] = await session.db.read((sql) => listLatestEntries(sql, 1));
      return latest ? actionsRequest(session, latest) : null;
    }
    case 'report': {
      const range = lastDays(7, today(session.device.clock));
      return (await reportRequest(session, { kind: 'weekly', range }))?.request ?? null;
    }
  }
}
