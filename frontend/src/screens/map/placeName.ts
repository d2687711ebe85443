import type { Locale } from '@pado/core/model/settings';
import { translatorFor } from '../../i18n/translate';
import type { MapPlace } from '../../services/map/moodMap';

export function placeName(locale: Locale, { isRough, category }: MapPlace): string {
  return isRough
    ? translatorFor(locale, 'map')('place.rough')
    : translatorFor(locale, 'mood')(`place.${category}`);
}
