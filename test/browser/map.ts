import { randomLcg, randomNormal } from 'd3-random';
import { anEntry } from '../support/entries';
import type { BrowserPhone } from './BrowserPhone';

export const placeRow = (phone: BrowserPhone, category: string) =>
  phone.button(new RegExp(`^${phone.t(`mood:place.${category}`)}`));

/** Opens the Map tab for the first time, and waits until the largest of its files is in. */
export async function openMap(phone: BrowserPhone) {
  const font = phone.page.waitForEvent(
    'requestfinished',
    (request) => request.resourceType() === 'fetch' && request.url().endsWith('.otf'),
  );
  await phone.openTab('Map');
  await font;
  await phone.settle();
}

/** Entries strewn all over Seoul, which crowd a map more than any real life would. */
export function strewnEntries(count: number) {
  const random = randomLcg(0.6);
  const spread = randomNormal.source(random)(0, 0.04);
  return Array.from({ length: count }, () =>
    anEntry({ lat: 37.54 + spread(), lng: 126.99 + spread(), pleasure: 2 * random() - 1 }),
  );
}
