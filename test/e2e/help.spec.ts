import { checkIn } from '../browser/checkIn';
import { expect, test } from '../browser/fixtures';
import { anEntry } from '../support/entries';

test('a third low check-in leads to help lines, offline and for any region', async ({
  openPhone,
}) => {
  const low = () => anEntry({ pleasure: -0.8, at: '2027-01-06T20:00:00+09:00' });
  const phone = await openPhone({
    rows: { entry: [low(), low()] },
    memory: { info: { region: 'GB' } },
  });
  await phone.setOnline(false);
  await checkIn(phone, { pleasure: -0.9 });
  await phone.tap('See help lines');
  await phone.tap('Call 116 123');
  await phone.tap('Text 85258');
  await phone.expectAccessible();

  await phone.tap(/^Region/);
  await phone.role('radio', 'South Korea').click();
  await phone.tap('Call 1577-0199');
  expect(await phone.device(({ links }) => links.opened)).toEqual([
    'tel:116123',
    'sms:85258',
    'tel:15770199',
  ]);

  await phone.back();
  await phone.tap('Not now');
  await expect(phone.button('See help lines')).toHaveCount(0);
  await phone.tap('Back to Home');
  await phone.openSettings('HelpLines');
  await expect(phone.button('Call 109')).toBeVisible();
});

test('a support message outlives a failed send, and About opens its pages', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone({ premium: true });
  const message = phone.role('textbox', 'Message');
  await phone.openSettings('Support');
  await message.fill('위젯이 있으면 좋겠어요.');
  await phone.tap('Send');
  await expect(phone.role('alert')).toHaveText('Add a short subject.');

  await phone.role('textbox', 'Subject').fill('Widgets');
  await phone.setOnline(false);
  await phone.tap('Send');
  await expect(phone.text(/offline.*Your message is kept/)).toBeVisible();
  await phone.expectAccessible();
  await phone.back();
  await phone.setOnline(true);
  await phone.tap('Contact support');
  await phone.tap('Send');
  await phone.tap('Done');
  await expect
    .poll(() => server.mailbox.messages.find(({ replyTo }) => replyTo === phone.email))
    .toMatchObject({
      subject: expect.stringMatching(/^\[Priority \w+\] Widgets$/),
      text: expect.stringContaining('위젯이 있으면 좋겠어요.'),
    });
  await phone.tap('Contact support');
  await expect(message).toHaveValue('');
  await phone.back();

  await phone.tap('About Pado');
  await expect(phone.text('Version 1.0.0')).toBeVisible();
  await phone.tap('Privacy policy');
  await expect(phone.role('heading', 'Sent to the AI, only if you agree')).toBeVisible();
  await phone.back();
  await phone.tap('Licences');
  await phone.tap(/^Pretendard/);
  await expect(phone.text(/Kil Hyung-jin[^]*SIL OPEN FONT LICENSE/)).toBeVisible();
});
