import { ACTION_KEYS } from '@pado/core/actions/catalogue';

const asker = { locale: 'en', utcOffset: 540 };
const subject = { situation: 'meeting' };
const counts = { checkIns: 11, days: 9 };

export const aTrigger = {
  subject,
  direction: 'lower',
  grade: 'strong',
  effect: -0.38,
  ...counts,
  overlap: null,
};

export const anInsightRequest = (fields = {}) => ({
  ...asker,
  observation: {
    kind: 'pattern',
    subject,
    direction: 'lower',
    grade: 'strong',
    times: 9,
    checkIns: 11,
  },
  triggers: [aTrigger],
  notes: [],
  ...fields,
});

export const aTriggersRequest = (fields = {}) => ({ ...asker, triggers: [aTrigger], ...fields });

export const anActionsRequest = ({ actions = ACTION_KEYS.slice(0, 2), ...fields } = {}) => ({
  ...asker,
  moment: {
    pleasure: -0.5,
    arousal: 0.6,
    dominance: null,
    feeling: 'tense',
    situations: ['work'],
    dayPart: 'morning',
  },
  candidates: actions.map((action) => ({
    action,
    timesDone: 0,
    timesDismissed: 0,
    tendency: null,
  })),
  ...fields,
});

export const aReportRequest = (fields = {}) => ({
  ...asker,
  period: {
    length: 'weekly',
    checkIns: 18,
    days: 7,
    pleasure: 0.29,
    spread: 0.35,
    earlierPleasure: -0.07,
    change: 'higher',
    arousal: -0.21,
    dominance: 0.08,
    commonFeeling: { feeling: 'relaxed', times: 6 },
    brightest: { situation: 'exercise', pleasure: 0.57, checkIns: 3 },
    heaviest: { situation: 'commute', pleasure: -0.14, checkIns: 1 },
    dayParts: [{ dayPart: 'morning', pleasure: 0.29, checkIns: 18 }],
    healthLinks: [{ measure: 'steps', direction: 'higher', days: 7 }],
  },
  triggers: [aTrigger],
  notes: [],
  ...fields,
});
