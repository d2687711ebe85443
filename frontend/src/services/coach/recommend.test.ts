import { afterAll, beforeEach, expect, it, vi } from 'vitest';
import { anEntry } from '../../../../test/support/entries';
import { openTestPhone } from '../../../../test/support/phone';
import { startTestServer } from '../../../../test/support/server';
import { daysOfWalks } from '../../../../test/support/walks';
import { markSuggestions, offerActions, refineActions } from './recommend';
import { learnFromTrackRecords } from './trackRecords';

const time = '2027-01-07T15:00:00+09:00';
const server = await startTestServer();
const { openAi } = server;
server.clock.setTime(time);
afterAll(server.close);
beforeEach(() => void Object.assign(openAi, { mode: 'working', received: [] }));

const RULES = ['breathing', 'walk', 'grounding'];
const AI_ORDER = ['muscleRelease', 'grounding', 'breathing'];
const aiReply = { actions: AI_ORDER.map((action) => ({ action, reason: 'This may suit you.' })) };

async function afterAnxiousCheckIn({
  premium = true,
  aiConsent = true,
  rows = { entry: [] },
} = {}) {
  const entry = anEntry({ pleasure: -0.6, arousal: 0.6, dominance: 0 });
  const seed = { settings: { aiConsent }, rows: { ...rows, entry: [...rows.entry, entry] } };
  const { session } = await openTestPhone({ server, time, premium, ...seed });
  await learnFromTrackRecords(session);
  const cards = async () => (await offerActions(session, entry.id)).suggestions;
  const actions = async () => (await cards()).map(({ actionKey }) => actionKey);
  const visit = new AbortController();
  await cards();
  return {
    session,
    cards,
    actions,
    visit,
    refine: () => refineActions(session, entry.id, visit.signal),
  };
}

it('puts the walk last at night', async () => {
  const entry = anEntry({ at: '2027-01-07T02:00:00+09:00', pleasure: -0.8, arousal: 0 });
  const { session } = await openTestPhone({ time, premium: true, rows: { entry: [entry] } });
  const { suggestions } = await offerActions(session, entry.id);
  expect(suggestions.map(({ actionKey }) => actionKey)).toEqual([
    'selfKindness',
    'windDown',
    'walk',
  ]);
});

it("replaces the rules' order and reasons with the AI's", async () => {
  const { cards, actions, refine } = await afterAnxiousCheckIn();
  expect(await actions()).toEqual(RULES);
  openAi.replyNextWith(aiReply);
  await refine();
  expect(await actions()).toEqual(AI_ORDER);
  expect((await cards())[0]).toMatchObject({
    reason: 'This may suit you.',
    reasonLocale: 'en',
    minutes: 8,
    premiumOnly: true,
  });
});

it('leaves alone a card that was touched while the AI was writing', async () => {
  const { session, cards, actions, refine } = await afterAnxiousCheckIn();
  const [, walk] = await cards();
  const asked = vi.waitUntil(() => openAi.received.length, 10_000);
  openAi.replyNextWith(
    asked
      .then(() => markSuggestions(session, { ids: [walk.id], status: 'done' }))
      .then(() => aiReply),
  );
  await refine();
  expect(await actions()).toEqual(['muscleRelease', 'walk', 'grounding']);
  expect((await cards())[1]).toEqual({ ...walk, status: 'done' });
});

it('records no card as offered that came after the user left', async () => {
  const { actions, visit, refine } = await afterAnxiousCheckIn();
  const asked = vi.waitUntil(() => openAi.received.length, 10_000);
  openAi.replyNextWith(asked.then(() => visit.abort()).then(() => aiReply));
  await refine();
  expect(await actions()).toEqual(RULES);
});

it.each([
  ['a free user', { premium: false }],
  ['someone with AI off', { aiConsent: false }],
])('asks the AI nothing for %s', async (_who, options) => {
  await (await afterAnxiousCheckIn(options)).refine();
  expect(openAi.received).toEqual([]);
});

it('puts first what has helped before, and tells the AI so', async () => {
  const { actions, refine } = await afterAnxiousCheckIn({ rows: daysOfWalks(24) });
  expect(await actions()).toEqual(['walk', 'breathing', 'grounding']);
  await refine();
  const { candidates } = JSON.parse(openAi.received[0].input[0].content);
  expect(candidates[0]).toMatchObject({ action: 'walk', timesDone: 12, tendency: 'higher' });
});
