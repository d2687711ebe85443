import { checkIn } from '../browser/checkIn';
import { expect } from '../browser/fixtures';
import { anEntry } from '../support/entries';
import { tour } from './tour';

tour('premium', async ({ openPhone, shoot, server }) => {
  const phone = await openPhone({ rows: { entry: [anEntry(), anEntry(), anEntry()] } });
  const t = (key) => phone.t(`premium:${key}`);

  async function buyAndShoot(sheet, name, role = 'status') {
    await phone.device((device, answer) => device.billing.state.setState({ sheet: answer }), sheet);
    await phone.tap(t('subscribe'));
    await expect(phone.page.locator('button[aria-busy=true]')).toHaveCount(0);
    await expect(() => phone.role(role).scrollIntoViewIfNeeded()).toPass();
    await shoot(phone, `premium-${name}`);
  }

  await phone.tap(phone.t('checkIn'));
  await phone.button(t('subscribe')).waitFor();
  await shoot(phone, 'premium-limit');
  await phone.tap(phone.t('close'));
  await phone.button(t('ad.remove')).scrollIntoViewIfNeeded();
  await shoot(phone, 'premium-ad');
  await phone.openSettings('Subscription');
  await shoot(phone, 'premium-subscription-free');
  await phone.tap(t('seePlans'));
  await shoot(phone, 'premium-paywall');

  await phone.setOnline(false);
  await phone.role('status').scrollIntoViewIfNeeded();
  await shoot(phone, 'premium-offline');
  await phone.setOnline(true);
  await buyAndShoot('cancel', 'cancelled');
  await buyAndShoot('decline', 'failed', 'alert');
  await buyAndShoot('defer', 'pending');
  server.store.setting.down = true;
  await buyAndShoot('pay', 'unconfirmed');
  server.store.setting.down = false;
  await phone.tap(t('confirm'));
  await phone.text(t('manage')).waitFor();
  await shoot(phone, 'premium-subscription');
  await phone.device((device) => device.billing.happen('failPayment'));
  await phone.text(t('paymentFailed')).waitFor();
  await shoot(phone, 'premium-subscription-unpaid');
});

tour('help', async ({ openPhone, shoot }) => {
  const entry = [anEntry({ pleasure: -0.8 }), anEntry({ pleasure: -0.8 })];
  const phone = await openPhone({ premium: true, rows: { entry } });
  await checkIn(phone, { pleasure: -0.9 });
  await phone.button(phone.t('care:lowMood.open')).waitFor();
  await shoot(phone, 'help-low-mood');
  await phone.tap(phone.t('recommendation:backHome'));

  await phone.openSettings('Support');
  await phone.tap(phone.t('support:crisis'));
  await shoot(phone, 'help-lines');
  await phone.text(phone.t('care:region')).click();
  await phone.role('dialog').waitFor();
  await shoot(phone, 'help-regions');
  await phone.tap(phone.t('close'));
  await phone.back();

  await shoot(phone, 'help-support');
  await phone.tap(phone.t('support:send'));
  await shoot(phone, 'help-support-errors');
  await phone.role('textbox', phone.t('support:field.subject')).fill('Widgets');
  await phone.role('textbox', phone.t('support:field.message')).fill('Could Pado have one?');
  await phone.tap(phone.t('support:send'));
  await phone.button(phone.t('done')).waitFor();
  await shoot(phone, 'help-support-sent');
  await phone.tap(phone.t('done'));

  await phone.tap(phone.t('settings:page.About'));
  await shoot(phone, 'help-about');
  for (const page of ['privacy', 'terms']) {
    await phone.tap(phone.t(`about:page.${page}`));
    await shoot(phone, `help-${page}`);
    await phone.back();
  }
  await phone.tap(phone.t('about:licences'));
  await phone.text('OpenStreetMap').click();
  await shoot(phone, 'help-licences');
});
