import { randomUUID } from 'node:crypto';
import { localDateAt } from '@pado/core/time/localTime';

/** An entry made in Seoul. `at` is its time as text; other fields override the defaults. */
export function anEntry({ at = '2027-01-07T14:41:00+09:00', utcOffset = 540, ...fields } = {}) {
  const createdAt = fields.createdAt ?? Date.parse(at);
  return {
    id: randomUUID(),
    pleasure: 0.5,
    arousal: 0.2,
    dominance: 0.1,
    label: null,
    situations: [],
    note: null,
    lat: null,
    lng: null,
    accuracy: null,
    placeName: null,
    source: 'manual',
    createdAt,
    utcOffset,
    localDate: localDateAt(createdAt, utcOffset),
    ...fields,
  };
}
