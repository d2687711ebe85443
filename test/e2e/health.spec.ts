import { expect, test } from '../browser/fixtures';

test('Home shows steps and sleep only while health is on and allowed', async ({ openPhone }) => {
  const phone = await openPhone();
  const healthSwitch = phone.role('switch', /^Health/);
  const pills = phone.role('img', /steps today$|^Slept/);
  const returnWith = (permission) =>
    phone.device(({ health, visibility }, permission) => {
      visibility.setState('background');
      health.access.setState({ permission });
      visibility.setState('active');
    }, permission);

  await phone.openSettings();
  await healthSwitch.click();
  await expect(healthSwitch).toContainText('No steps or sleep found yet');
  await phone.back();

  await phone.device(({ health }) =>
    health.record([{ date: '2027-01-07', steps: 6204, sleepHours: 425 / 60 }]),
  );
  await returnWith('granted');
  await expect(pills).toHaveText(['6,204', '7 h 5 min']);
  await phone.expectAccessible();

  await returnWith('denied');
  await expect(pills).toHaveCount(0);
  await phone.openSettings();
  await expect(phone.button('Open Apple Health')).toBeVisible();
  await returnWith('granted');
  await expect(healthSwitch).toBeChecked();

  await healthSwitch.click();
  await expect(healthSwitch).not.toBeChecked();
  await phone.back();
  await phone.settle();
  await expect(pills).toHaveCount(0);
});
