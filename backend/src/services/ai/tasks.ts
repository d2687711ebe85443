import { ACTIONS } from '@pado/core/actions/catalogue';
import { MAX_ACTIONS_SHOWN } from '@pado/core/actions/rankActions';
import * as api from '@pado/core/api/ai';
import type { Contract, RequestOf, ResponseOf } from '@pado/core/api/contract';
import type { Locale } from '@pado/core/model/settings';
import { z } from 'zod';
import { AiFailure } from './AiFailure';
import { checkWording } from './checkWording';
import type { AiGateway } from './gateway';
import { ACTION_BRIEFS } from './prompts/actionBriefs';

/** Puts a route's request to the model, and holds the reply to what the request offered. */
export type Task<Route extends Contract> = (
  ask: AiGateway,
  request: RequestOf<Route>,
) => Promise<ResponseOf<Route>>;

/** "The last 7 days" is no invented figure. */
const DAYS_IN_WEEK = 7;

const sentences = z.array(z.object({ id: z.string(), text: z.string() }));
const idAt = (index: number) => `t${index + 1}`;
const withIds = (triggers: api.TriggerFacts[]) =>
  triggers.map((trigger, index) => ({ id: idAt(index), ...trigger }));

function checkSentences(
  written: z.infer<typeof sentences>,
  triggers: api.TriggerFacts[],
  locale: Locale,
): string[] {
  if (written.length > triggers.length) throw new AiFailure('not_offered');
  // A sentence outlives the counts it was written from, so it may state none of them.
  return triggers.map(({ subject, overlap }, index) => {
    const sentence = written.find(({ id }) => id === idAt(index));
    if (!sentence) throw new AiFailure('malformed');
    return checkWording(sentence.text, { locale, facts: [subject, overlap], maxLength: 220 });
  });
}

export const wordInsight: Task<typeof api.wordInsight> = async (ask, request) => {
  const { locale, observation, triggers, notes } = request;
  const reply = await ask({
    task: 'insight',
    locale,
    facts: { observation, triggers: withIds(triggers) },
    notes,
    answer: z.object({ text: z.string(), triggers: sentences }),
  });
  const facts = [observation, DAYS_IN_WEEK];
  return {
    text: checkWording(reply.text, { locale, facts, notes, maxLength: 420 }),
    triggers: checkSentences(reply.triggers, triggers, locale),
  };
};

export const wordTriggers: Task<typeof api.wordTriggers> = async (ask, { locale, triggers }) => {
  const reply = await ask({
    task: 'triggers',
    locale,
    facts: { triggers: withIds(triggers) },
    answer: z.object({ triggers: sentences }),
  });
  return { triggers: checkSentences(reply.triggers, triggers, locale) };
};

export const chooseActions: Task<typeof api.chooseActions> = async (ask, request) => {
  const { locale, moment } = request;
  const candidates = request.candidates.map((candidate) => ({
    ...candidate,
    what: ACTION_BRIEFS[candidate.action],
    minutes: ACTIONS[candidate.action].minutes,
  }));
  const offered = z.enum(candidates.map(({ action }) => action));
  const choice = z.object({ action: offered, reason: z.string() });
  const { actions } = await ask({
    task: 'recommend',
    locale,
    facts: { moment, candidates },
    answer: z.object({ actions: z.array(choice).min(1).max(MAX_ACTIONS_SHOWN) }),
  });
  return {
    actions: actions.map(({ action, reason }) => {
      const facts = [moment, candidates.find((candidate) => candidate.action === action)];
      return { action, reason: checkWording(reason, { locale, facts, maxLength: 240 }) };
    }),
  };
};

export const writeReport: Task<typeof api.writeReport> = async (ask, request) => {
  const { locale, period, triggers, notes } = request;
  const facts = { period, triggers };
  const answer = api.writeReport.response;
  const reply = await ask({ task: 'report', locale, facts, notes, answer });
  const check = (wording: string, maxLength: number) =>
    checkWording(wording, { locale, facts: [facts, DAYS_IN_WEEK], notes, maxLength });
  return {
    headline: check(reply.headline, 100),
    overview: check(reply.overview, 700),
    patterns: check(reply.patterns, 700),
    suggestion: check(reply.suggestion, 400),
  };
};
