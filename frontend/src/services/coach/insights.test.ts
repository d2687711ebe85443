import { claimOf, describeTrigger } from '@pado/core/coach/describe';
import { DAY_MS, HOUR_MS, lastDays } from '@pado/core/time/localTime';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { anEntry } from '../../../../test/support/entries';
import { openTestPhone } from '../../../../test/support/phone';
import { startTestServer } from '../../../../test/support/server';
import { deleteRows, patchRow, putRows } from '../../database/rows';
import { currentTriggers } from '../analysis/currentTriggers';
import { readRecoveryCode, unlock } from '../sync/recovery';
import { syncNow } from '../sync/syncNow';
import { setAiConsent } from './consent';
import { chooseDailyInsight, readDailyInsight } from './dailyInsight';
import { nextRequest } from './nextRequest';
import { readAiReport, writeAiReport } from './report';
import { readTriggerWording, rewordTriggers } from './triggerWording';
import { wordDailyInsight } from './wordDailyInsight';

const time = '2027-01-07T15:00:00+09:00';
const history = { days: 45, perDay: 4 };
const server = await startTestServer();
const { openAi } = server;
afterAll(server.close);
beforeEach(() => {
  Object.assign(openAi, { mode: 'working', received: [] });
  server.clock.setTime(time);
});

const aPhone = (options) =>
  openTestPhone({ server, time, settings: { aiConsent: true }, ...options });
const edit = ({ db }, entry, changes) =>
  db.write((writer) => patchRow(writer, 'entry', entry.id, changes));

async function openHome(session) {
  if (!(await readDailyInsight(session))) await chooseDailyInsight(session);
  await wordDailyInsight(session);
  return readDailyInsight(session);
}

describe('the daily insight', () => {
  it("takes a free user's one call, which words the triggers too", async () => {
    const { session } = await aPhone({ history });
    expect((await openHome(session)).text).toMatch(/That held in \d+ of \d+ check-ins/);
    const claims = (await currentTriggers(session)).map(describeTrigger).map(claimOf);
    expect(new Set((await readTriggerWording(session, 'en')).keys())).toEqual(new Set(claims));
    expect((await readTriggerWording(session, 'ko')).size).toBe(0);
    expect(openAi.received).toHaveLength(1);
  });

  it('stays through later check-ins and an offline restart, and is another tomorrow', async () => {
    const phone = await aPhone({ history });
    const first = await openHome(phone.session);
    const later = anEntry({ createdAt: Date.parse(time) + HOUR_MS });
    await phone.session.db.write((writer) => putRows(writer, 'entry', [later]));
    phone.device.online.setState(false);
    await phone.restart();
    expect(await openHome(phone.session)).toEqual(first);

    phone.device.online.setState(true);
    for (const clock of [phone.device.clock, server.clock]) clock.advance(DAY_MS);
    const second = await openHome(phone.session);
    expect(second.choice.finding.topic).not.toBe(first.choice.finding.topic);
    expect(openAi.received).toHaveLength(2);
  });

  it('follows an edit or a deletion of the entry that it speaks of', async () => {
    const entry = anEntry({ label: 'happy' });
    const { session } = await aPhone({ rows: { entry: [entry] } });
    const { text } = await openHome(session);
    await edit(session, entry, { situations: ['work'] });
    expect((await openHome(session)).text).toBe(text);
    await edit(session, entry, { label: 'sad', pleasure: -0.5 });
    expect(await openHome(session)).toMatchObject({
      text: null,
      choice: { finding: { observation: { feeling: 'sad' } } },
    });
    await session.db.write((writer) => deleteRows(writer, 'entry', [entry.id]));
    expect((await openHome(session)).choice.finding).toBeNull();
  });

  it('is worded locally on a second phone until that is unlocked', async () => {
    const first = await aPhone({ rows: { entry: [anEntry()] } });
    const { text } = await openHome(first.session);
    await syncNow(first.session);
    const { session } = await openTestPhone({ server, time, email: first.email });
    await syncNow(session);
    expect((await openHome(session)).text).toBeNull();
    await unlock(session, await readRecoveryCode(first.session));
    expect((await openHome(session)).text).toBe(text);
    expect(openAi.received).toHaveLength(1);
  });
});

describe('shared notes', () => {
  const settings = { aiConsent: true, notesConsent: true };
  const entry = anEntry({ note: `${'가'.repeat(499)}🌊 and more` });

  it('are sent as "What is sent" shows them, and take the wording with them when deleted', async () => {
    const { session } = await aPhone({ settings, rows: { entry: [entry] } });
    const { observation, notes } = await nextRequest(session, 'insight');
    expect(notes).toEqual(['가'.repeat(499)]);
    expect((await openHome(session)).text).not.toBeNull();
    const sent = openAi.received[0].input.map(({ content }) => JSON.parse(content));
    expect(sent).toEqual([{ observation, triggers: [] }, { notes }]);
    await edit(session, entry, { note: null });
    expect((await readDailyInsight(session)).text).toBeNull();
  });

  it('leave nothing behind when deleted while the AI is writing', async () => {
    const { session } = await aPhone({ settings, rows: { entry: [entry] } });
    const deleted = vi
      .waitUntil(() => openAi.received.length, 10_000)
      .then(() => edit(session, entry, { note: null }));
    openAi.replyNextWith(deleted.then(() => ({ text: 'You wrote of the sea.', triggers: [] })));
    await chooseDailyInsight(session);
    await wordDailyInsight(session);
    expect((await readDailyInsight(session)).text).toBeNull();
  });

  it.each([
    ['stopped sharing them', (session) => setAiConsent(session, true)],
    ['deleted them', (session) => edit(session, entry, { note: null })],
  ])('do not leave a phone after another has %s', async (_, takeBack) => {
    const { session, email } = await aPhone({ settings, rows: { entry: [entry] } });
    await syncNow(session);
    const other = await openTestPhone({ server, time, email });
    await unlock(other.session, await readRecoveryCode(session));
    await takeBack(other.session);
    await syncNow(other.session);

    const call = vi.spyOn(session.api, 'call');
    expect((await openHome(session)).text).not.toBeNull();
    expect(JSON.stringify(call.mock.calls)).not.toContain('가가');
  });

  it('need a new consent after AI has been off', async () => {
    const { session } = await aPhone({ settings, rows: { entry: [entry] } });
    await setAiConsent(session, false);
    await setAiConsent(session, true);
    expect((await nextRequest(session, 'insight')).notes).toEqual([]);
  });
});

describe('for a premium user', () => {
  const week = { kind: 'weekly', range: lastDays(7, '2027-01-07') };

  it('triggers are worded on request', async () => {
    const { session } = await aPhone({ premium: true, history });
    const [trigger] = await currentTriggers(session);
    await rewordTriggers(session, [trigger]);
    const wording = await readTriggerWording(session, 'en');
    expect(wording.get(claimOf(describeTrigger({ ...trigger, n: 99 })))).toMatch(/your mood is/);
    expect(wording.get(claimOf(describeTrigger({ ...trigger, grade: 'early' })))).toBeUndefined();
  });

  it('a report is kept, and rewritten only when its own entries change', async () => {
    const [inside, outside] = [anEntry(), anEntry({ at: '2026-12-01T12:00:00+09:00' })];
    const { session } = await aPhone({ premium: true, rows: { entry: [inside, outside] } });
    await writeAiReport(session, week);
    await edit(session, outside, { pleasure: -1 });
    await writeAiReport(session, week);
    expect(openAi.received).toHaveLength(1);

    await edit(session, inside, { pleasure: -0.8 });
    openAi.mode = 'badJson';
    await expect(writeAiReport(session, week)).rejects.toThrow('ai_unavailable');
    expect(await readAiReport(session, week)).toMatchObject({
      headline: 'A mostly bright week',
      isOutdated: true,
    });
    openAi.mode = 'working';
    await writeAiReport(session, week);
    expect(await readAiReport(session, week)).toMatchObject({
      headline: 'A heavy-going week',
      isOutdated: false,
    });
  });
});
