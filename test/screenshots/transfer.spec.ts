import { chooseFile } from '../browser/files';
import { DAYLIO_CSV } from '../support/importFiles';
import { tour } from './tour';

tour('transfer', async ({ openPhone, shoot }) => {
  const phone = await openPhone();
  const choose = (file) =>
    chooseFile(phone, phone.t('importing:choose'), 'daylio_export.csv', file);
  const switchTo = async (page) => {
    await phone.back();
    await phone.tap(phone.t(`settings:page.${page}`));
  };

  await phone.openSettings('Export');
  await shoot(phone, 'export-empty');
  await switchTo('ShareReport');
  await shoot(phone, 'share-report-empty');

  await switchTo('Import');
  await shoot(phone, 'import');
  await choose(Buffer.from(DAYLIO_CSV, 'utf16le'));
  await phone.role('alert').waitFor();
  await shoot(phone, 'import-refused');
  await choose(DAYLIO_CSV);
  await phone.role('radiogroup', 'frazzled').waitFor();
  await shoot(phone, 'import-preview');
  await phone.role('radiogroup', 'frazzled').getByRole('radio').nth(1).click();
  await phone.role('radiogroup', 'good').scrollIntoViewIfNeeded();
  await shoot(phone, 'import-moods');
  await phone.tap(phone.t('importing:importEntries', { count: 3 }));
  await phone.text(phone.t('importing:doneTitle')).waitFor();
  await shoot(phone, 'import-done');

  await switchTo('Export');
  await phone.text('JSON').waitFor();
  await shoot(phone, 'export');
  await switchTo('ShareReport');
  await phone.button(phone.t('sharedReport:screen.share')).waitFor();
  await shoot(phone, 'share-report');
});

tour('lock', async ({ openPhone, shoot }) => {
  const phone = await openPhone();
  await phone.openSettings();
  await phone.role('switch', new RegExp(phone.t('lock:name'))).click();
  await phone.tap('It’s me');
  await phone.role('radiogroup', phone.t('lock:when')).scrollIntoViewIfNeeded();
  await shoot(phone, 'lock-setting');
  await phone.device((device) => device.visibility.setState('background'));
  await shoot(phone, 'lock-cover');
  await phone.device((device) => device.visibility.setState('active'));
  await phone.tap('It’s someone else');
  await shoot(phone, 'lock');
});
