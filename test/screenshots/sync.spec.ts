import { save } from '../browser/checkIn';
import { signInByEmail } from '../browser/signIn';
import { backUp, editElsewhere } from '../browser/sync';
import { anEntry } from '../support/entries';
import { tour } from './tour';

const recoveryCode = 'Z1E3-A8X0-E3RE-1K3T-7P6T-P6V3-E0NX-NMT9';
const entry = anEntry({
  label: 'calm',
  situations: ['cafe'],
  note: 'Tea',
  lat: 37.55,
  lng: 126.92,
});

tour('sync-first-phone', async ({ openPhone, shoot, server }) => {
  const phone = await openPhone({ rows: { entry: [entry] } });
  await backUp(phone);
  await phone.setOnline(false);
  await phone.tap(/Tea/);
  const note =
    phone.locale === 'ko'
      ? '창가 자리에서 차를 마셨다. 오랜만에 조용한 오후.'
      : 'Tea by the window. The first quiet hour all week.';
  await phone.role('textbox', phone.t('checkIn:note.label')).fill(note);
  await save(phone);
  await phone.text(phone.t('sync:backup.done')).waitFor({ state: 'detached' });
  await phone.button(phone.t('sync:codeCard.action')).scrollIntoViewIfNeeded();
  await shoot(phone, 'sync-home');
  await phone.tap(phone.t('sync:codeCard.action'));
  await shoot(phone, 'sync-recovery-code');
  await phone.back();
  await phone.openSettings();
  await phone
    .text(phone.t('sync:backup.now'))
    .evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await shoot(phone, 'sync-settings');
  await phone.back();

  await editElsewhere(server, phone.email, entry.id, { label: 'tired', pleasure: -0.3 });
  await phone.setOnline(true);
  const review = phone.text(phone.t('sync:conflict.review', { count: 1 }));
  await review.scrollIntoViewIfNeeded();
  await shoot(phone, 'sync-home-conflict');
  await review.click();
  await phone.button(phone.t('sync:conflict.keep')).waitFor();
  await shoot(phone, 'sync-conflict');
});

tour('sync-second-phone', async ({ openPhone, shoot, server }) => {
  const history = { days: 180, perDay: 3, endsYesterday: true };
  const first = await openPhone({ history, rows: { entry: [entry] } });
  await backUp(first);
  await first.page.close();

  const phone = await openPhone({ signedOut: true, email: first.email });
  const secondPage = new Promise((resolve) => phone.page.route(/pull\?since/, resolve));
  await signInByEmail(phone, server);
  const held = await secondPage;
  await shoot(phone, 'sync-restoring');
  await phone.setOnline(false);
  await held.abort();
  await phone.tap(phone.t('retry'));
  await shoot(phone, 'sync-restoring-offline');
  await phone.page.unrouteAll();
  await phone.setOnline(true);

  await phone.button(phone.t('sync:enterCode')).scrollIntoViewIfNeeded();
  await shoot(phone, 'sync-home-locked');
  await phone.tap(new RegExp(`^${phone.t('mood:feeling.calm')}`));
  await phone.role('heading', phone.t('sync:locked.both')).waitFor();
  await shoot(phone, 'sync-locked-note');
  await phone.back();
  await phone.openSettings();
  await phone.tap(phone.t('sync:code.title'));
  await shoot(phone, 'sync-recovery-code-elsewhere');
  await phone.tap(phone.t('sync:enterCode'));
  await phone.role('textbox').fill(recoveryCode);
  await phone.tap(phone.t('sync:unlock.action'));
  await phone.role('alert').waitFor();
  await shoot(phone, 'sync-unlock');
});
