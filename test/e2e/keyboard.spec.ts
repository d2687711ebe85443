import { axisOf } from '../browser/checkIn';
import { expect, test } from '../browser/fixtures';

test('a keyboard checks in, enters and leaves a sheet, and never reaches a covered screen', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const { keyboard } = phone.page;
  await phone.button('Check in').press('Enter');
  await axisOf(phone, 'pleasure').press('PageUp');
  await phone.role('checkbox', 'Work').press('Space');

  const opener = phone.page.getByTestId('feeling');
  const sheet = phone.role('dialog');
  await opener.press('Enter');
  await expect(sheet.getByRole('heading').first()).toBeFocused();
  await keyboard.press('Shift+Tab');
  await keyboard.press('Tab');
  await expect(phone.button('Close')).toBeFocused();
  await keyboard.press('Escape');
  await expect(sheet).toHaveCount(0);
  await expect(opener).toBeFocused();

  await phone.button('Save').press('Enter');
  await phone.button('Back to Home').press('Enter');
  await phone.role('tab', 'History').press('Space');
  await phone.button('Edit').press('Shift+Tab');
  await expect(phone.page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
  await expect(phone.button(/^Exuberant.*Work/)).toBeVisible();
});
