import { openMap, placeRow, strewnEntries } from '../browser/map';
import { backUp } from '../browser/sync';
import { anEntry } from '../support/entries';
import { tour } from './tour';

tour('map', async ({ openPhone, shoot }) => {
  const phone = await openPhone({
    sensors: true,
    history: { days: 125, perDay: 4, endsYesterday: true },
  });
  await openMap(phone);
  await shoot(phone, 'map');
  await placeRow(phone, 'home').click();
  await phone.text(phone.t('map:place.latest')).waitFor();
  await shoot(phone, 'map-place');
  await phone.tap(new RegExp(`^${phone.t('map:place.category')}`));
  await shoot(phone, 'map-place-category');
  await phone.tap(phone.t('close'));
  for (const [name, steps] of Object.entries({ halos: 1, city: 4, country: 4, world: 5 })) {
    for (let step = 0; step < steps; step++) await phone.tap(phone.t('map:zoomOut'));
    await shoot(phone, `map-zoom-${name}`);
  }
  await placeRow(phone, 'gym').last().click();
  await phone.text(phone.t('map:place.latest')).waitFor();
  await shoot(phone, 'map-place-away');
});

tour('map without places', async ({ openPhone, shoot }) => {
  const phone = await openPhone();
  await phone.openTab('Map');
  await shoot(phone, 'map-off');
  await phone.tap(phone.t('map:prompt.off.action'));
  await phone.text(phone.t('map:prompt.on.title')).waitFor();
  await shoot(phone, 'map-empty');
  await phone.device(({ locator, visibility }) => {
    visibility.setState('background');
    locator.access.setState({ permission: 'denied' });
    visibility.setState('active');
  });
  await shoot(phone, 'map-denied');
});

tour('map of rough and locked places', async ({ openPhone, shoot }) => {
  const entry = [anEntry({ lat: 51.51, lng: -0.11, accuracy: 3000 })];
  const phone = await openPhone({ sensors: true, rows: { entry } });
  await backUp(phone);
  await openMap(phone);
  await phone.tap(new RegExp(`^${phone.t('map:place.rough')}`));
  await shoot(phone, 'map-rough');

  const second = await openPhone({ email: phone.email });
  await second.openTab('Map');
  await second.text(second.t('map:locked', { count: 1 })).waitFor();
  await shoot(second, 'map-locked');
});

const HISTORIES = {
  one: { rows: { entry: [anEntry({ lat: 35.1611, lng: 129.1604, situations: ['cafe'] })] } },
  five: { sensors: true, history: { days: 1, perDay: 5, endsYesterday: true } },
  twelve: { sensors: true, history: { days: 4, perDay: 3, endsYesterday: true } },
  strewn: { sensors: true, rows: { entry: strewnEntries(1200) } },
};

for (const [name, options] of Object.entries(HISTORIES)) {
  tour(`map of ${name}`, async ({ openPhone, shoot }) => {
    const phone = await openPhone(options);
    await openMap(phone);
    await shoot(phone, `map-of-${name}`);
  });
}
