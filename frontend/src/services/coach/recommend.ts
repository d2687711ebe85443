import { candidateActions } from '@pado/core/actions/candidateActions';
import { ACTIONS, type ActionKey } from '@pado/core/actions/catalogue';
import {
  actionsToShow,
  orderForHour,
  rankActions,
  rearrange,
  scoreActions,
} from '@pado/core/actions/rankActions';
import { chooseActions } from '@pado/core/api/ai';
import type { RequestOf } from '@pado/core/api/contract';
import { describeCandidate, describeMoment } from '@pado/core/coach/describe';
import type { Entry } from '@pado/core/model/entry';
import { v4 as uuid } from 'uuid';
import { readRows } from '../../database/content';
import { readSuggestions, type Suggestion } from '../../database/recommendations';
import { deleteRows, patchRow, putRows } from '../../database/rows';
import { currentTier } from '../account/profile';
import { perSession } from '../session/perSession';
import type { Session } from '../session/Session';
import { askAi, askerOf } from './askAi';
import { currentTrackRecords, learntScores } from './trackRecords';

export interface Offer {
  entry: Entry;
  suggestions: Suggestion[];
}

const touchedIds = perSession(() => new Set<string>());

export function suggest(entry: Entry, actionKey: ActionKey, rank: number): Suggestion {
  const { minutes, group } = ACTIONS[actionKey];
  const card = { id: uuid(), entryId: entry.id, actionKey, minutes, rank };
  return {
    ...card,
    status: 'shown',
    reason: null,
    reasonLocale: null,
    premiumOnly: group === 'premium',
  };
}

/** An entry's cards, which the rules make on first asking. Null if the entry is gone. */
export function offerActions(session: Session, entryId: string): Promise<Offer | null> {
  return session.db.write(async (writer) => {
    const [entry] = await readRows(writer.sql, 'entry', [entryId]);
    if (!entry) return null;
    const offered = await readSuggestions(writer.sql, entryId);
    if (offered.length > 0) return { entry, suggestions: offered };

    const candidates = candidateActions(entry, currentTier(session));
    const ranked = rankActions(candidates, await learntScores.read(writer.sql));
    const shown = orderForHour(actionsToShow(ranked), entry);
    const suggestions = shown.map((action, rank) => suggest(entry, action, rank));
    await putRows(writer, 'recommendation', suggestions);
    return { entry, suggestions };
  });
}

/** From now on the AI leaves this card as it is. */
export function touchSuggestion(session: Session, id: string): void {
  touchedIds(session).add(id);
}

export async function markSuggestions(
  session: Session,
  { ids, status }: { ids: string[]; status: Suggestion['status'] },
): Promise<void> {
  for (const id of ids) touchSuggestion(session, id);
  await session.db.write(async (writer) => {
    for (const id of ids) await patchRow(writer, 'recommendation', id, { status });
  });
}

export async function actionsRequest(
  session: Session,
  entry: Entry,
): Promise<RequestOf<typeof chooseActions>> {
  const records = await currentTrackRecords(session);
  const ranked = rankActions(candidateActions(entry, 'premium'), scoreActions(records));
  const candidates = orderForHour(ranked, entry).map((action) =>
    describeCandidate(action, records),
  );
  return { moment: describeMoment(entry), candidates, ...askerOf(session) };
}

/** Gives the untouched cards the AI's order and reasons, unless the user has left by then. */
export async function refineActions(
  session: Session,
  entryId: string,
  left: AbortSignal,
): Promise<void> {
  if (currentTier(session) !== 'premium' || !session.settings.getState().aiConsent) return;
  const [entry] = await session.db.read((sql) => readRows(sql, 'entry', [entryId]));
  if (!entry) return;
  const request = await actionsRequest(session, entry);
  const { actions: chosen } = await askAi(session, chooseActions, request);
  const reasons = new Map(chosen.map(({ action, reason }) => [action, reason]));
  if (left.aborted) return;

  await session.db.write(async (writer) => {
    const cards = await readSuggestions(writer.sql, entry.id);
    const keysOf = (some: Suggestion[]) => some.map(({ actionKey }) => actionKey);
    const touched = new Set(keysOf(cards.filter(({ id }) => touchedIds(session).has(id))));
    const order = rearrange(keysOf(cards), touched, [...reasons.keys()]);
    const refined = order.flatMap((action, rank) => {
      if (touched.has(action)) return [];
      const card =
        cards.find(({ actionKey }) => actionKey === action) ?? suggest(entry, action, rank);
      const reason = reasons.get(action) ?? null;
      return { ...card, rank, reason, reasonLocale: reason === null ? null : request.locale };
    });
    const dropped = cards.filter(({ actionKey }) => !order.includes(actionKey)).map(({ id }) => id);
    await deleteRows(writer, 'recommendation', dropped);
    await putRows(writer, 'recommendation', refined);
  });
}
