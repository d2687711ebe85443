import { tour, untilSynced } from './tour';

tour('home', async ({ openPhone, shoot }) => {
  const phone = await openPhone({
    premium: true,
    sensors: true,
    settings: { aiConsent: true },
    history: { days: 90, perDay: 4 },
  });
  await phone.text(phone.t('coach:byAi')).waitFor();
  await untilSynced(phone);
  await shoot(phone, 'home');
  await phone.openSettings();
  await shoot(phone, 'settings');
  await phone.button(phone.t('settings:page.About')).scrollIntoViewIfNeeded();
  await shoot(phone, 'settings-end');
});

tour('onboarding', async ({ openPhone, shoot }) => {
  const phone = await openPhone({ settings: { onboarded: false } });
  await shoot(phone, 'onboarding-appearance');
  await phone.tap(phone.t('continue'));
  await shoot(phone, 'onboarding-prompts');
  await phone.tap(phone.t('continue'));
  await phone.button(phone.t('onboarding:finish')).waitFor();
  await shoot(phone, 'onboarding-permissions');
  await phone.tap(phone.t('onboarding:finish'));
  await phone.text(phone.t('home:emptyTitle')).waitFor();
  await shoot(phone, 'home-empty');
  await phone.openTab('Insights');
  await shoot(phone, 'insights-empty');
});
