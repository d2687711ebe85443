import { checkIn, save, swipeAway } from '../browser/checkIn';
import { receiveFile } from '../browser/files';
import { expect, test } from '../browser/fixtures';
import { backUp, editElsewhere } from '../browser/sync';
import { anEntry } from '../support/entries';

const WILL_SYNC = 'Saved on this phone, will sync later';

test('acceptance 05: Undo restores an entry, and without it the entry is gone on a second phone', async ({
  openPhone,
}) => {
  const entry = [anEntry({ label: 'proud' }), anEntry({ label: 'tired' })];
  const first = await openPhone({ rows: { entry } });
  await backUp(first);
  const second = await openPhone({ email: first.email });
  await expect(second.button(/^(Proud|Tired)/)).toHaveCount(2);

  await first.openTab('History');
  await swipeAway(first.button(/^Proud/));
  await expect(first.button(/^Proud/)).toHaveCount(0);
  await first.tap('Undo');
  await expect(first.button(/^Proud/)).toBeVisible();

  const pushed = first.page.waitForResponse(/sync\/push/);
  await swipeAway(first.button(/^Tired/));
  await pushed;
  await backUp(second);
  await second.openTab('History');
  await expect(second.button(/^(Proud|Tired)/)).toHaveText([/Proud/]);
});

test('acceptance 07: an entry saved in airplane mode shows as unsynced, syncs by itself, and opens on a second phone', async ({
  openPhone,
}) => {
  const first = await openPhone();
  await first.setOnline(false);
  await checkIn(first, { pleasure: 0.6, arousal: 0.5, note: '비행기 안에서' });
  await first.restart();
  await expect(first.role('img', 'Not synced yet')).toBeVisible();
  await expect(first.text(WILL_SYNC)).toBeVisible();

  // The first try after reconnecting fails, as it often does.
  await first.page.route(/sync\/push/, (route) => route.abort(), { times: 1 });
  await first.setOnline(true);
  await expect(first.role('img', 'Not synced yet')).toHaveCount(0, { timeout: 60_000 });
  await expect(first.text(WILL_SYNC)).toHaveCount(0);

  await first.tap('Show my code');
  await first.tap('Copy');
  await first.expectAccessible();
  await first.tap('I’ve saved it');
  await expect(first.button(/^Exuberant/)).toBeVisible();
  await expect(first.button('Show my code')).toHaveCount(0);
  const code = await first.device(({ clipboard }) => clipboard.text.getState());

  const second = await openPhone({ email: first.email });
  await second.openSettings('Export');
  await expect(second.text(/^1 note is still locked .* will be left out/)).toBeVisible();
  const { content } = await receiveFile(second, 'Export JSON');
  expect(JSON.parse(content.toString()).entries).toMatchObject([{ note: null }]);
  await second.back();
  await second.back();

  await second.tap(/^Exuberant/);
  await expect(second.role('heading', 'This note is locked')).toBeVisible();
  await second.tap('Enter recovery code');
  const field = second.role('textbox', 'Recovery code');
  await field.fill([...code].reverse().join(''));
  await second.tap('Unlock');
  await expect(second.role('alert')).toHaveText(/character seems to be wrong/);
  await second.expectAccessible();
  await field.fill(code.toLowerCase().replaceAll('-', ' '));
  await second.tap('Unlock');
  await expect(second.role('textbox', second.t('checkIn:note.label'))).toHaveValue('비행기 안에서');
  await expect(second.role('heading', 'This note is locked')).toHaveCount(0);
});

test('an entry changed on two phones offers the other version, and never disturbs typing', async ({
  openPhone,
  server,
}) => {
  const entry = anEntry({ label: 'calm' });
  const phone = await openPhone({ rows: { entry: [entry] } });
  await backUp(phone);
  await phone.setOnline(false);
  await phone.tap(/^Calm/);
  await phone.role('textbox', phone.t('checkIn:note.label')).fill('Written offline');
  await save(phone);
  await editElsewhere(server, phone.email, entry.id, { label: 'tired' });

  await phone.setOnline(true);
  await expect(phone.button(/^Tired.*Also changed on another phone/)).toBeVisible();
  await phone.tap(/1 check-in to look over/);
  await expect(phone.text('Written offline')).toBeVisible();
  await phone.expectAccessible();
  await phone.tap('Use other');
  await expect(phone.role('textbox', phone.t('checkIn:note.label'))).toHaveValue('Written offline');
  await phone.back();
  await expect(phone.button(/^Calm.*Written offline/)).toBeVisible();
  await expect(phone.button(/to look over/)).toHaveCount(0);

  await test.step('a sync that lands while typing leaves the text, focus and caret alone', async () => {
    await expect(phone.role('img', 'Not synced yet')).toHaveCount(0);
    await phone.tap(/^Calm/);
    const note = phone.role('textbox', phone.t('checkIn:note.label'));
    await note.press('Home');
    await phone.page.keyboard.type('Half a');

    await editElsewhere(server, phone.email, entry.id, { label: 'proud' });
    const pulled = phone.page.waitForResponse(
      async (response) => /sync\/pull/.test(response.url()) && /proud/.test(await response.text()),
    );
    await phone.setOnline(false);
    await phone.setOnline(true);
    await pulled;
    await phone.settle();

    await phone.page.keyboard.type(' thought. ');
    await expect(note).toHaveValue('Half a thought. Written offline');
    await save(phone);
    await expect(phone.button(/^Proud.*Half a thought/)).toBeVisible();
  });
});
