import { chooseActions, wordInsight, wordTriggers, writeReport } from '@pado/core/api/ai';
import { pushRows } from '@pado/core/api/sync';
import { HOUR_MS } from '@pado/core/time/localTime';
import { afterAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import {
  anActionsRequest,
  anInsightRequest,
  aReportRequest,
  aTrigger,
  aTriggersRequest,
} from '../../../../test/support/aiRequests';
import { startTestServer } from '../../../../test/support/server';
import { aWireRow } from '../../../../test/sync/wireRows';
import { openDatabase } from '../../database/connection';
import { deletePastUsage, reserveCall } from './quota';

const server = await startTestServer();
const { openAi, clock, dependencies } = server;
afterAll(server.close);
beforeEach(() => {
  Object.assign(openAi, { mode: 'working', received: [] });
  clock.setTime('2027-01-07T23:00:00+09:00');
});

async function aUser({ premium = false, consents = ['aiConsent'] } = {}) {
  const { token, profile } = await server.signUp({ premium });
  const rows = ['onboarded', ...consents].map((name) => ({
    ...aWireRow('setting', name, { value: true }),
    updatedAt: clock.now(),
  }));
  await server.call(pushRows, { rows }, token);
  const ask = (route = wordInsight, request = anInsightRequest()) =>
    server.call(route, request, token).then(
      () => 'answered',
      ({ code }) => code,
    );
  const countAnswered = async (times, ...call) => {
    const outcomes = await Promise.all(Array.from({ length: times }, () => ask(...call)));
    return outcomes.filter((outcome) => outcome === 'answered').length;
  };
  return { id: profile.id, ask, countAnswered };
}

describe('nothing reaches the model', () => {
  const ROUTES = [
    [wordInsight, anInsightRequest()],
    [wordTriggers, aTriggersRequest()],
    [chooseActions, anActionsRequest()],
    [writeReport, aReportRequest()],
  ];

  it('without consent', async () => {
    const user = await aUser({ premium: true, consents: ['notesConsent'] });
    for (const call of ROUTES) expect(await user.ask(...call)).toBe('consent_required');
    expect(openAi.received).toEqual([]);
  });

  it("from a free user's premium routes", async () => {
    const user = await aUser();
    for (const call of ROUTES.slice(1)) expect(await user.ask(...call)).toBe('premium_required');
    expect(openAi.received).toEqual([]);
  });

  it('with a note, until notes are shared too', async () => {
    const request = anInsightRequest({ notes: ['Argued with Mina'] });
    expect(await (await aUser()).ask(wordInsight, request)).toBe('consent_required');
    expect(openAi.received).toEqual([]);
    const sharing = await aUser({ consents: ['aiConsent', 'notesConsent'] });
    expect(await sharing.ask(wordInsight, request)).toBe('answered');
  });

  it('with a name, a position or any field that is not declared', async () => {
    const user = await aUser();
    for (const fields of [
      { email: 'mina@example.com' },
      { triggers: [{ ...aTrigger, subject: { situation: 'Therapy' } }] },
      { triggers: [{ ...aTrigger, subject: { place: 'home', lat: 37.5, lng: 127 } }] },
      { triggers: [{ ...aTrigger, effect: -0.12762 }] },
    ]) {
      expect(await user.ask(wordInsight, anInsightRequest(fields))).toBe('invalid_request');
    }
    expect(openAi.received).toEqual([]);
  });
});

describe('the quota', () => {
  it.each([
    [1, false],
    [20, true],
  ])('answers %i of 25 calls made at once', async (limit, premium) => {
    expect(await (await aUser({ premium })).countAnswered(25)).toBe(limit);
    expect(openAi.received).toHaveLength(limit);
  });

  it('holds across servers that share only the database', async () => {
    const other = openDatabase(server.databaseUrl, dependencies.logger, 3);
    onTestFinished(() => other.$client.end());
    const user = await aUser({ premium: true });
    const day = { userId: user.id, localDate: '2027-01-07' };
    const [here, ...there] = await Promise.all([
      user.countAnswered(15),
      ...Array.from({ length: 15 }, () => reserveCall(other, day, 20)),
    ]);
    expect(here + there.filter(Boolean).length).toBe(20);
  });

  it('stops recommendations at 16, which leaves four for the rest', async () => {
    const user = await aUser({ premium: true });
    expect(await user.countAnswered(18, chooseActions, anActionsRequest())).toBe(16);
    expect(await user.countAnswered(6, writeReport, aReportRequest())).toBe(4);
  });

  it("starts again at the user's own midnight, and not when old days are cleared", async () => {
    const user = await aUser();
    await user.ask();
    await deletePastUsage(dependencies);
    expect(await user.ask()).toBe('quota_exhausted');
    clock.advance(HOUR_MS);
    expect(await user.ask()).toBe('answered');
  });

  it('is refunded when the provider fails or its reply is rejected', async () => {
    const user = await aUser();
    openAi.mode = 'rateLimited';
    expect(await user.ask()).toBe('ai_unavailable');
    openAi.mode = 'working';
    openAi.replyNextWith({ text: 'You had 99 good days.', triggers: [] });
    expect(await user.ask()).toBe('ai_unavailable');
    expect(await user.ask()).toBe('answered');
  });
});
