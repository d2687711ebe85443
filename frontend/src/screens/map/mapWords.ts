import type { Locale } from '@pado/core/model/settings';
import { translatorFor } from '../../i18n/translate';
import type { MapPlace } from '../../services/map/moodMap';
import type { Pin } from '../../services/map/pins';
import type { Way } from '../../services/map/wayFromHome';

/** "Gym", and then "Gym 2". */
export function placeName(locale: Locale, { isRough, category, ordinal }: MapPlace): string {
  const kind = isRough
    ? translatorFor(locale, 'map')('place.rough')
    : translatorFor(locale, 'mood')(`place.${category}`);
  return ordinal > 1 ? `${kind} ${ordinal}` : kind;
}

/** "Home and 2 more", or "3 places" where the busiest has no telling name. */
export function pinName(locale: Locale, { place, middles }: Pin<MapPlace>): string {
  const t = translatorFor(locale, 'map');
  if (middles === 1) return placeName(locale, place);
  return place.isRough || place.category === 'other'
    ? t('pin.places', { total: middles })
    : t('pin.andMore', { name: placeName(locale, place), others: middles - 1 });
}

export function distanceText(locale: Locale, metres: number): string {
  const t = translatorFor(locale, 'map');
  return metres < 1000
    ? t('metres', { length: metres })
    : t('kilometres', { length: metres / 1000 });
}

export function wayText(locale: Locale, { metres, direction }: Way): string {
  const t = translatorFor(locale, 'map');
  return t('place.fromHome', {
    distance: distanceText(locale, metres),
    direction: t(`compass.${direction}`),
  });
}
