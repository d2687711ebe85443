import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { anEntry } from '../../../test/support/entries';
import { HOUR_MS } from '../time/localTime';
import { candidateActions } from './candidateActions';
import { ACTION_KEYS, ACTIONS } from './catalogue';
import { stepAt } from './guideSteps';
import { actionsToShow, rankActions, rearrange, scoreActions } from './rankActions';

const mood = (pleasure, arousal, dominance) => anEntry({ pleasure, arousal, dominance });
const rank = (candidates, records) => rankActions(candidates, scoreActions(records));
const shown = (entry, tier, records = []) =>
  actionsToShow(rank(candidateActions(entry, tier), records));
const record = (action, fields) => ({ action, statuses: [], ...fields });

const axis = fc.integer({ min: -100, max: 100 }).map((value) => value / 100);
const anyEntry = fc
  .record({
    pleasure: axis,
    arousal: axis,
    dominance: axis,
    createdAt: fc.nat(23).map((hour) => hour * HOUR_MS),
  })
  .map(anEntry);

describe('the rule table', () => {
  it.each([
    [0, -0.31, 0, ['stretching']],
    [-0.31, 0, 0, ['walk']],
    [-0.01, 0.41, 0, ['breathing']],
    [0, 0, -0.31, ['meditation', 'music']],
    [-0.6, 0.6, 0, ['breathing', 'walk']],
    [-0.3, -0.3, -0.3, ['pause']],
    [-0.1, 0.4, 0, ['pause']],
    [0, 0.9, 0, ['savour']],
    [0.6, 0.5, 0.4, ['savour']],
    [-0.5, null, null, ['walk']],
  ])('offers P %d, A %d, D %d: %j', (pleasure, arousal, dominance, expected) => {
    expect(candidateActions(mood(pleasure, arousal, dominance), 'free')).toEqual(expected);
  });

  it('shows one to three actions for any mood, and never both meditation and music', () => {
    fc.assert(
      fc.property(anyEntry, fc.constantFrom('free', 'premium'), (entry, tier) => {
        const actions = shown(entry, tier);
        expect([1, 2, 3]).toContain(actions.length);
        expect(actions).not.toEqual(expect.arrayContaining(['meditation', 'music']));
      }),
    );
  });
});

describe('premium', () => {
  it('adds twelve actions, each of which some mood brings up', () => {
    const entries = fc.sample(anyEntry, 2000);
    const seenBy = (tier) => new Set(entries.flatMap((entry) => shown(entry, tier)));
    const premium = ACTION_KEYS.filter((key) => ACTIONS[key].group === 'premium');
    expect(premium).toHaveLength(12);
    expect([...seenBy('premium')]).toEqual(expect.arrayContaining(premium));
    expect([...seenBy('free')].filter((key) => premium.includes(key))).toEqual([]);
  });

  it("takes nothing away from a new user's basic cards", () => {
    fc.assert(
      fc.property(anyEntry, (entry) => {
        expect(shown(entry, 'premium')).toEqual(expect.arrayContaining(shown(entry, 'free')));
      }),
    );
  });
});

it.each(ACTION_KEYS)('the guide to %s lasts as long as its card says', (action) => {
  const seconds = ACTIONS[action].minutes * 60;
  expect(stepAt(action, seconds - 1).end).toBe(seconds);
  expect(stepAt(action, seconds)).toBeNull();
});

describe('ranking', () => {
  it('offers music once meditation has been dismissed', () => {
    const records = [record('meditation', { statuses: ['dismissed'] })];
    expect(shown(mood(0, 0, -0.5), 'free', records)).toEqual(['music']);
  });

  it('forgets a dismissal after five more offers', () => {
    const statuses = [...Array(5).fill('done'), 'dismissed'];
    expect(rank(['breathing', 'walk'], [record('breathing', { statuses })])[0]).toBe('breathing');
  });

  it('lets an action that has often helped pass the rule table, but not on one lucky day', () => {
    const first = (count) => {
      const results = { afterDoing: { count, mean: 0.6 }, afterSkipping: { count, mean: 0 } };
      return rank(['walk', 'reachOut'], [record('reachOut', results)])[0];
    };
    expect([first(1), first(20)]).toEqual(['walk', 'reachOut']);
  });
});

describe('a new ranking', () => {
  const cards = ['breathing', 'walk', 'meditation'];

  it.each([
    [[], ['grounding', 'music', 'walk'], ['grounding', 'music', 'walk']],
    [['walk'], ['walk', 'grounding', 'breathing'], ['grounding', 'walk', 'breathing']],
    [['meditation'], ['music', 'walk', 'grounding'], ['walk', 'grounding', 'meditation']],
    [[], ['walk', 'walk'], ['walk', 'breathing', 'meditation']],
  ])('with %j touched, turns %j into %j', (touched, ranked, expected) => {
    expect(rearrange(cards, new Set(touched), ranked)).toEqual(expected);
  });
});
