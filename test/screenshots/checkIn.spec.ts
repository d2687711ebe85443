import { describeMood, padOf } from '../browser/checkIn';
import { tour, untilSynced } from './tour';

tour('check-in', async ({ openPhone, shoot }) => {
  const phone = await openPhone();
  const isKorean = phone.locale === 'ko';
  await phone.openTab('History');
  await shoot(phone, 'history-empty');
  await phone.tap(phone.t('newCheckIn'));
  await padOf(phone).waitFor();
  await shoot(phone, 'check-in-empty');
  await describeMood(phone, {
    pleasure: -0.6,
    arousal: 0.6,
    dominance: -0.4,
    situations: ['work', 'meeting'],
  });
  await shoot(phone, 'check-in');

  await phone.page.getByTestId('feeling').click();
  await shoot(phone, 'check-in-words');
  await phone.role('radio', phone.t('mood:feeling.tense')).click();
  await phone.tap(phone.t('checkIn:time.change'));
  await phone.tap(phone.t('checkIn:time.hoursAgo', { count: 1 }));
  await shoot(phone, 'check-in-time');
  await phone.tap(phone.t('done'));
  await phone.tap(phone.t('situations:add'));
  await phone.role('textbox', phone.t('situations:name')).fill(isKorean ? '발표' : 'Presenting');
  await shoot(phone, 'check-in-add-situation');
  await phone.tap(phone.t('situations:confirmAdd'));
  await phone
    .role('textbox', phone.t('checkIn:note.label'))
    .fill(isKorean ? '발표가 코앞인데 자료가 덜 끝났다.' : 'The slides still aren’t ready.');
  await phone.device((device) => device.sql.condition.setState('full'));
  await phone.tap(phone.t('save'));
  await shoot(phone, 'check-in-save-failed');
  await phone.tap(phone.t('cancel'));
  await shoot(phone, 'check-in-leave');
});

tour('history', async ({ openPhone, shoot }) => {
  const phone = await openPhone({ history: { days: 21, perDay: 3 } });
  await phone.openTab('History');
  await untilSynced(phone);
  await shoot(phone, 'history');
  await phone.tap(phone.t('history:edit'));
  await phone
    .button(/^Delete |기록 삭제$/)
    .first()
    .click();
  await shoot(phone, 'history-undo');
  await phone.role('status').waitFor({ state: 'detached' });
  await phone.tap(phone.t('done'));
  await phone
    .button(/\d:\d\d/)
    .first()
    .click();
  await padOf(phone).waitFor();
  await shoot(phone, 'history-entry');
  await phone.back();
  await phone.tap(phone.t('history:filters'));
  await phone.role('checkbox', phone.t('mood:situation.meeting')).click();
  await shoot(phone, 'history-filters');
  await phone.tap(phone.t('done'));
  await phone.role('textbox', phone.t('history:searchLabel')).fill('zebra');
  await phone.text(phone.t('history:noMatchTitle')).waitFor();
  await shoot(phone, 'history-no-match');
  await phone.openSettings('Situations');
  await shoot(phone, 'situations-empty');
});
