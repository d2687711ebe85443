import { axisOf, checkIn, describeMood, padOf, save } from '../browser/checkIn';
import { expect, test } from '../browser/fixtures';

test('acceptance 02: a check-in at 0.6, 0.5, 0.4 is in History as exuberant', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.tap('Check in');
  await expect(phone.button('Save')).toBeDisabled();
  await expect(phone.role('textbox', 'Note')).toBeInViewport({ ratio: 1 });
  await describeMood(phone, { pleasure: 0.6, arousal: 0.5, dominance: 0.4 });
  await save(phone);
  expect(await phone.device(({ haptics }) => haptics.played)).toEqual(
    expect.arrayContaining(['tick', 'success']),
  );

  await phone.device(({ clock }) => clock.flyTo('America/New_York'));
  await phone.restart();
  await phone.openTab('History');
  await phone.tap(/^Exuberant.*2:4\d PM/);
  for (const [axis, value] of Object.entries({ pleasure: '60', arousal: '50', dominance: '40' })) {
    await expect(axisOf(phone, axis)).toHaveAttribute('aria-valuenow', value);
  }
});

test('a keyboard alone can check in, and hears the label', async ({ openPhone }) => {
  const phone = await openPhone();
  const { keyboard } = phone.page;
  await phone.button('Check in').press('Enter');
  await axisOf(phone, 'pleasure').press('PageDown');
  for (const key of ['Tab', 'PageUp', 'Tab', 'ArrowRight']) await keyboard.press(key);
  await expect(axisOf(phone, 'dominance')).toHaveAttribute('aria-valuetext', '+0.10, Hostile');
  for (const key of ['Tab', 'Enter']) await keyboard.press(key);
  await phone.expectAccessible();
  await phone.button('Save').press('Enter');
  await phone.button('Back to Home').press('Enter');
  await expect(phone.button(/^Hostile.*Work/)).toBeVisible();
});

test('a draft outlives a killed app and a full disk, and Cancel discards it', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.tap('Check in');
  await describeMood(phone, { pleasure: -0.5, arousal: 0.5, note: 'Half a thought' });
  await phone.page.getByTestId('feeling').click();
  await phone.role('radio', 'Tense').click();
  await phone.tap('Change the time');
  await phone.page.getByLabel('Time', { exact: true }).fill('18:00');
  await expect(phone.text(/hasn’t happened yet/)).toBeVisible();
  await phone.page.getByLabel('Time', { exact: true }).fill('09:15');
  await phone.tap('Done');
  await expect(phone.role('dialog')).toHaveCount(0);

  await phone.restart();
  await phone.tap('Continue your check-in');
  await expect(phone.role('heading', 'Today · 9:15 AM')).toBeVisible();
  await expect(phone.text('Tense')).toBeVisible();
  await phone.device(({ sql }) => sql.condition.setState('full'));
  await phone.tap('Save');
  await expect(phone.role('alert')).toContainText('couldn’t be saved');
  await expect(phone.role('textbox', 'Note')).toHaveValue('Half a thought');

  await phone.device(({ sql }) => sql.condition.setState('working'));
  await phone.tap('Cancel');
  await phone.tap('Discard');
  await phone.tap('Check in');
  await padOf(phone).click();
  await expect(phone.text('So-so')).toBeVisible();
  await phone.tap('Cancel');
  await expect(phone.button('Check in')).toBeVisible();
  await expect(phone.text('No check-ins yet')).toBeVisible();
});

test('the 500th syllable is composed whole, on a small screen with the keyboard open', async ({
  openPhone,
}) => {
  const phone = await openPhone({ locale: 'ko', screen: 'small' });
  const note = phone.role('textbox', '메모');
  await phone.tap('기분 기록');
  await describeMood(phone, { pleasure: 0.5, arousal: -0.5, note: '가'.repeat(501) });
  await expect(phone.button('저장')).toBeDisabled();
  await note.fill('가'.repeat(499));

  await phone.page.setViewportSize({ width: 320, height: 568 - 260 });
  const ime = await phone.page.context().newCDPSession(phone.page);
  for (const text of ['ㅍ', '푸', '풋']) {
    await ime.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
  }
  await ime.send('Input.insertText', { text: '풋' });
  await expect(phone.text('500 / 500')).toBeInViewport();
  await expect(note).toBeInViewport({ ratio: 1 });
  await expect(phone.button('저장')).toBeInViewport({ ratio: 1 });
  await save(phone);

  await phone.page.setViewportSize({ width: 320, height: 568 });
  await phone.tap(/^홈으로/);
  await phone.tap(/^여유로움/);
  await expect(note).toHaveValue(`${'가'.repeat(499)}풋`);
});

test('Home left open rolls over at midnight', async ({ openPhone }) => {
  const phone = await openPhone();
  await checkIn(phone, { pleasure: 0.5 });
  await phone.tap('Back to Home');
  await expect(phone.text('2 free check-ins left today')).toBeVisible();
  await phone.expectAccessible();
  await phone.device(({ clock }) => clock.setTime('2027-01-08T00:00:01+09:00'));
  await expect(phone.text('Friday, January 8')).toBeVisible();
  await expect(phone.text('3 free check-ins left today')).toBeVisible();
  await expect(phone.text('No check-ins yet')).toBeVisible();
});
