import type { BrowserPhone } from '../browser/BrowserPhone';
import { openMap } from '../browser/map';
import { anEntry } from '../support/entries';
import { tour } from './tour';

const placeRow = (phone: BrowserPhone, category: string) =>
  new RegExp(`^${phone.t(`mood:place.${category}`)}`);

tour('map', async ({ openPhone, shoot }) => {
  const phone = await openPhone({ sensors: true, history: { days: 125, perDay: 4 } });
  await openMap(phone);
  await shoot(phone, 'map');
  await phone.tap(placeRow(phone, 'work'));
  await phone.text(phone.t('map:place.latest')).waitFor();
  await shoot(phone, 'map-place');
  await phone.tap(new RegExp(`^${phone.t('map:place.category')}`));
  await shoot(phone, 'map-place-category');
  await phone.tap(phone.t('close'));
  for (const [name, steps] of Object.entries({ halos: 1, city: 4, country: 4 })) {
    for (let step = 0; step < steps; step++) await phone.tap(phone.t('map:zoomOut'));
    await shoot(phone, `map-zoom-${name}`);
  }
});

tour('map without places', async ({ openPhone, shoot }) => {
  const phone = await openPhone();
  await phone.openTab('Map');
  await shoot(phone, 'map-off');
  await phone.tap(phone.t('map:prompt.off.action'));
  await shoot(phone, 'map-empty');
  await phone.device(({ locator, visibility }) => {
    visibility.setState('inactive');
    locator.state.setState({ permission: 'denied' });
    visibility.setState('active');
  });
  await shoot(phone, 'map-denied');
});

tour('map with one entry', async ({ openPhone, shoot }) => {
  const entry = [anEntry({ lat: 35.1611, lng: 129.1604, situations: ['cafe'] })];
  const phone = await openPhone({ rows: { entry } });
  await openMap(phone);
  await shoot(phone, 'map-one-entry');
});
