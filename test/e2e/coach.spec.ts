import { randomUUID } from 'node:crypto';
import { grantPremium } from '../../dev/server/controls';
import { checkIn, describeMood, save } from '../browser/checkIn';
import { expect, test } from '../browser/fixtures';
import { simulatePerson } from '../support/simulation/simulatePerson';

const therapy = { id: randomUUID(), name: 'Therapy with Dr Han', hidden: false };

/** A located history with a note on every entry, whose strongest trigger has a private name. */
const entries = simulatePerson({
  seed: 1,
  days: 40,
  lastDate: '2027-01-05', // A hard day yesterday would be told before any trigger.
  effects: { meeting: -0.9 },
}).map((entry) => ({
  ...entry,
  note: 'Argued with Mina',
  situations: entry.situations.map((key) => (key === 'meeting' ? therapy.id : key)),
}));

test('the AI hears nothing until it is on, and then no note, position or name', async ({
  openPhone,
  server,
}) => {
  const { openAi } = server;
  openAi.received = [];
  const tasks = () => openAi.received.map(({ text }) => text.format.name);
  const phone = await openPhone({ premium: true, rows: { entry: entries, situation: [therapy] } });
  const calls = [];
  phone.page.on('request', (request) => request.url().includes('/ai/') && calls.push(request));
  const aiMark = phone.text('Written by AI').first();
  const mood = { pleasure: -0.5, situations: ['work'], note: 'Mina called' };

  await test.step('with AI off', async () => {
    await expect(
      phone.text(/^You tend to feel lower when you log “Therapy with Dr Han”/),
    ).toBeVisible();
    await checkIn(phone, mood);
    await phone.tap('Back to Home');
    await phone.openInsights('triggers');
    await expect(phone.role('heading', 'What helps you')).toBeVisible();
    await phone.openInsights('reports');
    await expect(phone.text(/^Your Pleasure averaged/)).toBeVisible();
    await phone.tap('Let AI word this');
    await phone.tap(/^What is sent/);
    await expect(phone.text('A pattern')).toBeVisible();
    await expect(phone.text(/Therapy|Mina/)).toHaveCount(0);
    await phone.expectAccessible();
    await phone.back();
    await phone.expectAccessible();
    expect([...calls, ...tasks()]).toEqual([]);
  });

  await test.step('with AI on', async () => {
    await phone.role('switch', /^AI coach/).click();
    await expect.poll(tasks).toEqual(['insight']);
    await phone.back();
    await phone.tap('Write my AI report');
    await expect(aiMark).toBeVisible();
    await phone.openInsights('triggers');
    await expect(aiMark).toBeVisible();
    await checkIn(phone, mood);
    await expect(aiMark).toBeVisible();
    await phone.tap('Back to Home');
    await expect(aiMark).toBeVisible();
    expect(tasks()).toEqual(['insight', 'report', 'recommend']);
  });

  await test.step('the report outlasts the subscription', async () => {
    await grantPremium(server.dependencies, { email: phone.email, until: null });
    await phone.restart();
    await phone.openInsights('reports');
    await expect(phone.button('Remove ads')).toBeVisible();
    await expect(phone.text('What stood out')).toBeVisible();
  });

  const sent = JSON.stringify([openAi.received, calls.map((call) => call.postData())]);
  expect(sent).not.toMatch(/Mina|Therapy|@/);
  expect(sent, 'no id').not.toMatch(/[\da-f]{8}-[\da-f]{4}-/);
  expect(sent, 'no coordinate').not.toMatch(/\d\d\.\d|\.\d{3}/);
});

test('the insight is chosen only once Home is in front, and is then there at once', async ({
  openPhone,
  server: { openAi },
}) => {
  openAi.received = [];
  const phone = await openPhone({
    settings: { aiConsent: true },
    rows: { entry: entries, situation: [therapy] },
    memory: { launchTap: 'launch' },
  });
  await describeMood(phone, { pleasure: -0.5 });
  await save(phone);
  await phone.button('Mark done').first().click();
  await phone.settle();
  expect(openAi.received, 'a choice would have been sent for wording').toEqual([]);
  await phone.tap('Back to Home');
  await expect(phone.text('Written by AI')).toBeVisible();

  const mark = await phone.text('Written by AI').elementHandle();
  await checkIn(phone, { pleasure: 0.5 });
  await phone.tap('Back to Home');
  await expect(phone.text('2 check-ins')).toBeVisible();
  await phone.settle();
  expect(await mark.evaluate(({ isConnected }) => isConnected), 'it never left').toBe(true);
  expect(openAi.received).toHaveLength(1);
});
