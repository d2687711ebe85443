import { z } from 'zod';
import { ACTION_KEYS } from '../actions/catalogue';
import {
  action,
  count,
  dayPart,
  direction,
  feeling,
  figure,
  grade,
  measure,
  situation,
  subject,
} from '../coach/facts';
import { observationSchema } from '../coach/observation';
import { TYPED_NOTE_LIMIT } from '../model/entry';
import { localeSchema } from '../model/settings';
import { utcOffsetSchema } from '../time/localTime';
import type { Contract } from './contract';

export const MAX_TRIGGERS_SENT = 12;
export const MAX_NOTES_SENT = 8;

/** The offset tells the server which day's quota to use, and goes no further. */
const asker = z.strictObject({ locale: localeSchema, utcOffset: utcOffsetSchema });

/** The only free text in any request. The server refuses it without the second consent. */
const notes = z.array(z.string().min(1).max(TYPED_NOTE_LIMIT)).max(MAX_NOTES_SENT);

const triggerFacts = z.strictObject({
  subject,
  direction,
  grade,
  effect: figure,
  checkIns: count,
  days: count,
  overlap: z.strictObject({ subject, relation: z.enum(['with', 'without']) }).nullable(),
});
const triggers = z.array(triggerFacts).max(MAX_TRIGGERS_SENT);

const momentFacts = z.strictObject({
  pleasure: figure,
  arousal: figure.nullable(),
  dominance: figure.nullable(),
  feeling: feeling.nullable(),
  situations: z.array(situation).max(situation.options.length),
  dayPart,
});

const candidateFacts = z.strictObject({
  action,
  timesDone: count,
  timesDismissed: count,
  /** Where the next check-in tends to be after doing it, once that is clear. */
  tendency: direction.nullable(),
});

const situationFacts = z.strictObject({ situation, pleasure: figure, checkIns: count });

const periodFacts = z.strictObject({
  length: z.enum(['weekly', 'monthly']),
  checkIns: count,
  days: count,
  pleasure: figure,
  spread: figure.nullable(),
  earlierPleasure: figure.nullable(),
  /** Null unless the change is beyond the usual ups and downs. */
  change: direction.nullable(),
  arousal: figure.nullable(),
  dominance: figure.nullable(),
  commonFeeling: z.strictObject({ feeling, times: count }).nullable(),
  brightest: situationFacts.nullable(),
  heaviest: situationFacts.nullable(),
  dayParts: z.array(z.strictObject({ dayPart, pleasure: figure, checkIns: count })).max(4),
  healthLinks: z.array(z.strictObject({ measure, direction, days: count })).max(2),
});

export type Asker = z.infer<typeof asker>;
export type TriggerFacts = z.infer<typeof triggerFacts>;
export type MomentFacts = z.infer<typeof momentFacts>;
export type CandidateFacts = z.infer<typeof candidateFacts>;
export type PeriodFacts = z.infer<typeof periodFacts>;

export const wordInsight = {
  method: 'post',
  path: '/ai/insight',
  summary: "Word the day's observation, and one sentence for each trigger in the order sent",
  access: 'user',
  request: asker.extend({ observation: observationSchema, triggers, notes }),
  response: z.object({ text: z.string(), triggers: z.array(z.string()) }),
} satisfies Contract;

export const chooseActions = {
  method: 'post',
  path: '/ai/recommend',
  summary: 'Choose up to three of the candidate actions, best first, each with a reason (premium)',
  access: 'user',
  request: asker.extend({
    moment: momentFacts,
    candidates: z.array(candidateFacts).min(1).max(ACTION_KEYS.length),
  }),
  response: z.object({ actions: z.array(z.object({ action, reason: z.string() })) }),
} satisfies Contract;

export const wordTriggers = {
  method: 'post',
  path: '/ai/triggers',
  summary: 'Write one sentence for each trigger in the order sent (premium)',
  access: 'user',
  request: asker.extend({ triggers: triggers.min(1) }),
  response: z.object({ triggers: z.array(z.string()) }),
} satisfies Contract;

export const writeReport = {
  method: 'post',
  path: '/ai/report',
  summary: 'Write the report of a week or a month from its statistics (premium)',
  access: 'user',
  request: asker.extend({ period: periodFacts, triggers, notes }),
  response: z.object({
    headline: z.string(),
    overview: z.string(),
    patterns: z.string(),
    suggestion: z.string(),
  }),
} satisfies Contract;
