import type { ActionKey } from '@pado/core/actions/catalogue';
import type { PeriodFacts } from '@pado/core/api/ai';
import type { Subject } from '@pado/core/coach/facts';
import { WEEKDAYS, type Weekday } from '@pado/core/time/localTime';
import { byLevel, feelingWord, paragraph, signed, type Phrasebook } from './Phrasebook';

const SITUATIONS = {
  work: 'at work',
  commute: 'on your commute',
  meeting: 'around meetings',
  exercise: 'around exercise',
  social: 'in company',
  home: 'at home',
  cafe: 'at a cafe',
  other: 'in one of your situations',
};
const PLACES = {
  home: 'near home',
  work: 'at your workplace',
  school: 'at school',
  cafe: 'at one of your cafes',
  gym: 'at the gym',
  outdoors: 'at one of your spots outdoors',
  transit: 'at one stop on your way',
  other: 'at one of your places',
};
const DAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const OFFERS: Record<ActionKey, string> = {
  breathing: 'A few long out-breaths may take the edge off.',
  stretching: 'Loosening your shoulders may wake you gently.',
  walk: 'Some open air may give the feeling room.',
  meditation: 'Sitting still may help you find your footing.',
  music: 'A song you choose is something you can steer.',
  savour: 'It is worth noticing what is going right.',
  pause: 'A short stop may show you what you need.',
  coolOff: 'A little distance may cool things before you answer.',
  parkWorries: 'Paper can hold your worries until tomorrow.',
  grounding: 'Your senses can bring you back to the room.',
  muscleRelease: 'Your body may be holding more than it needs to.',
  selfKindness: 'You could use the words you would give a friend.',
  reachOut: 'A familiar voice may be good company.',
  tinyTask: 'Finishing something tiny may put you back at the wheel.',
  daylight: 'Some daylight may be the easiest lift.',
  windDown: 'Softer light may ease you towards sleep.',
  focusSprint: 'This could be the moment for what matters most.',
  threeGoodThings: 'The good parts of today deserve another look.',
  thankSomeone: 'You may have some warmth to pass on.',
};

const dayName = (weekday: Weekday) => DAYS[WEEKDAYS.indexOf(weekday)];
const checkIns = (count: number) => `${count} check-in${count === 1 ? '' : 's'}`;
const MOOD = { higher: 'brighter', lower: 'heavier' };

function when(subject: Subject): string {
  if ('situation' in subject) return SITUATIONS[subject.situation];
  if ('place' in subject) return PLACES[subject.place];
  if ('weekday' in subject) return `on ${dayName(subject.weekday)}s`;
  return subject.dayPart === 'night' ? 'at night' : `in the ${subject.dayPart}`;
}

const healthLink = ({ measure, direction, days }: PeriodFacts['healthLinks'][number]) =>
  `Across ${days} days, those with more ${measure} tended to feel ${MOOD[direction]}.`;

export const english: Phrasebook = {
  observation(seen) {
    switch (seen.kind) {
      case 'pattern':
        return seen.grade === 'strong'
          ? `Things tend to feel ${MOOD[seen.direction]} for you ${when(seen.subject)}. That held in ${seen.times} of ${checkIns(seen.checkIns)}.`
          : `Could things feel ${MOOD[seen.direction]} for you ${when(seen.subject)}? So far ${seen.times} of ${checkIns(seen.checkIns)} point that way.`;
      case 'helpfulAction':
        return `One small step seems to suit you. You have taken it ${seen.times} times, and the next check-in tended to be brighter than when you skipped it.`;
      case 'healthLink':
        return healthLink(seen);
      case 'weekShift':
        return `The last 7 days look ${MOOD[seen.direction]} than the 7 before: your mood moved from ${signed(seen.earlierPleasure)} to ${signed(seen.pleasure)}.`;
      case 'yesterday':
        return `Yesterday was ${MOOD[seen.direction]} than most of your days, at ${signed(seen.pleasure)} against ${signed(seen.earlierPleasure)}. What was different about it?`;
      case 'energyRhythm':
        return `Your energy has had a tide lately: highest ${when({ dayPart: seen.liveliest })}, lowest ${when({ dayPart: seen.stillest })}.`;
      case 'commonFeeling':
        return `“${feelingWord('en', seen.feeling)}” keeps coming back this week: you chose it in ${seen.times} of ${checkIns(seen.checkIns)}.`;
      case 'brightestMoment':
        return `The high point of your week came on ${dayName(seen.weekday)} ${seen.dayPart}${seen.situation ? `, ${SITUATIONS[seen.situation]}` : ''}. What made it good?`;
      case 'recentMoment':
        return `${dayName(seen.weekday)} ${seen.dayPart} found you ${byLevel(seen.pleasure, 'feeling a little low', 'somewhere in the middle', 'in good spirits')}. More check-ins will show what goes with that.`;
      case 'progress':
        return `Your ${checkIns(seen.checkIns)} on ${seen.days} days are starting to draw a picture.`;
    }
  },

  trigger({ subject, direction, grade, overlap }) {
    if (overlap) {
      return `It looks ${MOOD[direction]}, but these moments were ${overlap.relation === 'with' ? 'mostly' : 'seldom'} ${when(overlap.subject)}, which may be the real story.`;
    }
    return grade === 'strong'
      ? `Time and again, your mood is ${MOOD[direction]} ${when(subject)}.`
      : `Might your mood be a little ${MOOD[direction]} ${when(subject)}?`;
  },

  moment({ pleasure, arousal }) {
    const state =
      pleasure < 0
        ? byLevel(arousal, 'drained', 'a bit low', 'on edge')
        : byLevel(arousal, 'quiet and settled', 'steady', 'full of life');
    return `You sound ${state} just now.`;
  },

  offer: (action) => OFFERS[action],

  report: ({ length, pleasure, earlierPleasure, brightest, heaviest, ...period }) => ({
    headline: `A ${byLevel(pleasure, 'heavy-going', 'fairly even', 'mostly bright')} ${length === 'weekly' ? 'week' : 'month'}`,
    overview: paragraph(
      `Over ${checkIns(period.checkIns)} your mood averaged ${signed(pleasure)}${earlierPleasure === null ? '' : `, after ${signed(earlierPleasure)} in the period before`}.`,
      period.arousal !== null &&
        `Your energy ${byLevel(period.arousal, 'ran low', 'stayed near the middle', 'ran high')}.`,
      period.commonFeeling &&
        `The feeling you named most was “${feelingWord('en', period.commonFeeling.feeling)}”.`,
    ),
    patterns: paragraph(
      brightest && heaviest
        ? `You felt best ${when(brightest)} (${signed(brightest.pleasure)} over ${checkIns(brightest.checkIns)}) and least good ${when(heaviest)} (${signed(heaviest.pleasure)} over ${checkIns(heaviest.checkIns)}).`
        : 'No situation stood apart from the rest.',
      ...period.healthLinks.map(healthLink),
    ),
    suggestion: brightest
      ? `What is it that feels good ${when(brightest)}, and could you carry a little of it into the rest of your day?`
      : 'Could you add a situation to your next few check-ins, and see what stands out?',
  }),
};
