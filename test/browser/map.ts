import type { BrowserPhone } from './BrowserPhone';

/** Opens the Map tab for the first time, waits until its files are in, and gives its canvas. */
export async function openMap(phone: BrowserPhone) {
  const font = phone.page.waitForEvent(
    'requestfinished',
    (request) => request.resourceType() === 'fetch' && request.url().endsWith('.otf'),
  );
  await phone.openTab('Map');
  await font;
  await phone.settle();
  return phone.page.getByRole('img').filter({ has: phone.page.locator('canvas') });
}
