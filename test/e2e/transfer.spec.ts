import { extractText } from 'unpdf';
import { cancelChoosing, chooseFile, receiveFile } from '../browser/files';
import { expect, test } from '../browser/fixtures';
import { DAYLIO_CSV } from '../support/importFiles';

test('offline and for free, a Daylio diary comes in, and leaves as CSV, JSON and a PDF', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.setOnline(false);

  await test.step('a wrong file is explained', async () => {
    await phone.openSettings('Import');
    await phone.expectAccessible();
    await chooseFile(phone, 'Choose a file', 'diary.csv', Buffer.from(DAYLIO_CSV, 'utf16le'));
    await expect(phone.role('alert')).toContainText('not UTF-8');
  });

  await test.step('the preview lists what it cannot read, and asks about a renamed mood', async () => {
    await chooseFile(phone, 'Choose a file', 'diary.csv', DAYLIO_CSV);
    await expect(phone.text('Nov 2, 2023 – Apr 14, 2024')).toBeVisible();
    await expect(phone.text('“2024-04-31” can’t be read as a date.')).toBeVisible();
    await expect(phone.button('Rate 1 more mood')).toBeDisabled();
    await phone.role('radiogroup', 'frazzled').locator(phone.role('radio', 'Unpleasant')).click();
    await phone.expectAccessible();
  });

  await test.step('the preview and its ratings outlast a closed picker and a wrong file', async () => {
    await cancelChoosing(phone, 'Choose another file');
    await chooseFile(phone, 'Choose another file', 'blank.csv', ' ');
    await expect(phone.role('alert')).toHaveText('This file is empty.');
    await cancelChoosing(phone, 'Choose another file');
    await expect(phone.button('Import 3 check-ins')).toBeEnabled();
  });

  await test.step('a failed save keeps the ratings for another try', async () => {
    await phone.device((device) => device.sql.condition.setState('full'));
    await phone.tap('Import 3 check-ins');
    await expect(phone.role('alert')).toContainText('nothing was added');
    await phone.device((device) => device.sql.condition.setState('working'));
    await phone.tap('Import 3 check-ins');
    await phone.tap('Open History');
    await expect(phone.button(/Very pleasant.*pottery/i)).toContainText('9:15 PM');
  });

  await test.step('an export holds it all, and importing that adds nothing', async () => {
    await phone.openSettings('Export');
    await phone.expectAccessible();
    const json = await receiveFile(phone, 'Export JSON');
    expect(JSON.parse(json.content.toString()).entries).toMatchObject([
      { createdAt: '2023-11-02T00:20:00+09:00', note: '느린 밤\n=1+1' },
      { pleasure: -0.4, situations: ['commute', 'work'] },
      { note: 'First firing\nThe bowl survived' },
    ]);
    await phone.role('radio', /^CSV/).click();
    const csv = await receiveFile(phone, 'Export CSV');
    expect(csv.name).toBe('pado-export-2027-01-07.csv');

    await phone.back();
    await phone.tap('Import check-ins');
    await chooseFile(phone, 'Choose a file', csv.name, csv.content);
    await expect(phone.text('There is nothing new in this file.')).toBeVisible();
  });

  await test.step('the report has notes only once they are added', async () => {
    const reportText = async () => {
      const { content } = await receiveFile(phone, 'Share PDF');
      return (await extractText(new Uint8Array(content), { mergePages: true })).text;
    };
    await phone.back();
    await phone.tap('Report to share');
    await phone.expectAccessible();
    expect(await reportText()).toMatch(/^Mood report(?!.*bowl).*3 check-ins/);
    await phone.role('switch', /^Notes/).click();
    await phone.role('radio', '한국어').click();
    expect(await reportText()).toMatch(/^기분 리포트.*The bowl survived.*느린 밤/);
    await phone.role('radio', '30 days').click();
    await expect(phone.button('Share PDF')).toBeDisabled();
  });
});
