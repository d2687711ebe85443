import { expect } from '@playwright/test';
import { windowsOf } from '../support/prompts';
import { tour } from './tour';

tour('prompts', async ({ openPhone, shoot }) => {
  const phone = await openPhone({ settings: { onboarded: false } });
  await phone.tap(phone.t('continue'));
  await shoot(phone, 'prompts-step');
  await phone.tap(phone.t('continue'));
  await phone.tap(phone.t('onboarding:finish'));
  await phone.openSettings('Prompts');
  await phone.role('switch').click();
  await expect.poll(() => phone.device(({ notifier }) => notifier.pending())).toEqual([]);
  await shoot(phone, 'prompts-off');
  await phone.back();
  await phone.device(({ notifier, visibility }) => {
    visibility.setState('background');
    notifier.access.setState({ permission: 'denied' });
    visibility.setState('active');
  });
  await phone.text(phone.t('prompts:denied')).scrollIntoViewIfNeeded();
  await shoot(phone, 'prompts-denied');
});

tour('prompt windows', async ({ openPhone, shoot }) => {
  const phone = await openPhone({
    settings: { promptsPerDay: 6 },
    rows: { window: windowsOf('08:00-09:15', '15:30-15:30', '23:00-00:20') },
  });
  await phone.openSettings('Prompts');
  await shoot(phone, 'prompts-fewer-fit');
  await phone.button(phone.t('prompts:window.remove', { number: 3 })).scrollIntoViewIfNeeded();
  await phone.device(async ({ notifier }) => notifier.deliver((await notifier.pending())[0]));
  await shoot(phone, 'prompts-windows-and-banner');
});
