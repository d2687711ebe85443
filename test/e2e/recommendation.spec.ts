import { checkIn } from '../browser/checkIn';
import { expect, test } from '../browser/fixtures';

const STOCK_REASON = 'Your energy is low. A little movement can wake the body gently.';

test.beforeEach(({ server }) => void (server.openAi.received = []));
test.afterEach(({ server }) => void (server.openAi.mode = 'working'));

for (const tier of ['free', 'premium']) {
  test(`acceptance 08: with the AI failing, a ${tier} user is offered stretching`, async ({
    openPhone,
    server,
  }) => {
    server.openAi.mode = 'failing';
    const premium = tier === 'premium';
    const phone = await openPhone({ premium, settings: { aiConsent: true } });
    const aiReply = premium && phone.page.waitForResponse('**/ai/recommend');
    await checkIn(phone, { pleasure: 0.1, arousal: -0.5 });
    if (aiReply) expect((await aiReply).status()).toBe(503);

    await expect(phone.role('group', 'Stretching, 5 min')).toContainText(STOCK_REASON);
    await expect(phone.text('Written by AI')).toHaveCount(0);
    expect(server.openAi.received).toHaveLength(premium ? 1 : 0);
    await phone.tap('Back to Home');
    await expect(phone.text(/^You logged “Relaxed” on Thursday afternoon/)).toBeVisible();
    await expect(phone.text(/^The AI didn’t answer/)).toBeVisible();
    server.openAi.mode = 'working';
    await phone.tap('Try again');
    await expect(phone.text('Written by AI')).toBeVisible();
  });
}

test('cards come before the AI, can be dismissed, and are done through their guide', async ({
  openPhone,
  server,
}) => {
  let answer;
  server.openAi.replyNextWith(new Promise((resolve) => (answer = resolve)));
  const phone = await openPhone({ premium: true, settings: { aiConsent: true } });
  const titles = phone.role('heading', / min$/);
  const tapOn = (card, name) => phone.role('group', card).getByRole('button', { name }).click();
  const isScreenLit = () => phone.device(({ display }) => display.isKeptLit);

  await checkIn(phone, { pleasure: -0.6, arousal: 0.6 });
  await expect(titles).toHaveText([/^Breathing/, /^Walk/, /^Five senses/]);
  await tapOn(/^Walk/, 'Mark done');
  const reason = 'This may settle you.';
  answer({ actions: ['grounding', 'breathing', 'walk'].map((action) => ({ action, reason })) });
  await expect(titles).toHaveText([/^Five senses/, /^Walk/, /^Breathing/]);
  await expect(phone.text('Written by AI')).toHaveCount(2);
  await phone.expectAccessible();

  await tapOn(/^Breathing/, 'Dismiss');
  await expect(titles).toHaveCount(2);
  await phone.tap('Bring back dismissed');
  await tapOn(/^Breathing/, 'Start');
  await phone.device(({ clock }) => clock.advance(4000));
  await expect(phone.text('Breathe out')).toBeVisible();
  expect(await isScreenLit()).toBe(true);
  await phone.tap('Pause');
  await phone.device(({ clock }) => clock.advance(200_000));
  await phone.expectAccessible();
  await phone.tap('Resume');
  await expect(phone.role('timer')).toHaveText(/^2:\d\d left$/);
  await phone.back();

  await tapOn(/^Five senses/, 'Start');
  await phone.tap('Next step');
  await expect(phone.text('Step 2 of 4')).toBeVisible();
  await phone.device(({ clock }) => clock.advance(180_000));
  await phone.tap('Done');
  await expect(phone.button('Undo')).toHaveCount(2);
  expect(await isScreenLit()).toBe(false);
});
