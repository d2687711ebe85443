import { padOf } from '../browser/checkIn';
import { expect, test } from '../browser/fixtures';

test('the lock hides the app, and a tapped prompt is waiting behind it', async ({ openPhone }) => {
  const phone = await openPhone();
  const show = (state) => phone.device((device, to) => device.visibility.setState(to), state);
  await phone.openSettings();
  await phone.role('switch', /^App lock/).click();
  await phone.tap('It’s me');
  await expect(phone.role('switch', /^App lock/)).toBeChecked();

  await test.step('the app switcher shows only the mark', async () => {
    await show('inactive');
    await expect(phone.role('heading')).toHaveText(['Pado']);
  });

  await test.step('a tap while the app is in the background', async () => {
    await show('background');
    await phone.device((device) => device.notifier.tap());
    await show('active');
    await phone.tap('It’s someone else');
    await expect(phone.role('heading')).toHaveText(['Pado is locked']);
    await phone.expectAccessible();
    await phone.tap('Unlock');
    await phone.tap('It’s me');
    await expect(padOf(phone)).toBeVisible();
  });

  await test.step('a tap that launches the app', async () => {
    await phone.device((device) => device.notifier.launchWithTap());
    await phone.restart();
    await expect(phone.role('heading')).toHaveText(['Pado is locked']);
    await phone.tap('It’s me');
    await expect(phone.button('Save')).toBeVisible();
  });
});
