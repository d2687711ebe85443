import { tour } from './tour';

tour('health', async ({ openPhone, shoot }) => {
  const phone = await openPhone({ memory: { healthAccess: { answer: 'denied' } } });
  await phone.openSettings();
  await phone.role('switch', new RegExp(`^${phone.t('health:title')}`)).click();
  const store = phone.t('health:store.ios');
  await phone.button(phone.t('health:open', { store })).scrollIntoViewIfNeeded();
  await shoot(phone, 'health-denied');

  await phone.device(({ health, visibility }) => {
    visibility.setState('background');
    health.record([{ date: '2027-01-07', steps: 16_204, sleepHours: 7 + 10 / 60 }]);
    health.access.setState({ permission: 'granted' });
    visibility.setState('active');
  });
  await phone.back();
  await phone.role('img', phone.t('health:stepsToday', { count: 16_204 })).waitFor();
  await shoot(phone, 'health-pills');
});
