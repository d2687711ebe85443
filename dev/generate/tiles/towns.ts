import type { Feature } from 'geojson';
import { readGeoNames } from './sources';
import { namesOf } from './townNames';

const SMALLEST_TOWN_ABROAD = 10_000;
/** Abandoned, destroyed and historical places. */
const GONE = ['PPLQ', 'PPLW', 'PPLH', 'PPLCH'];
/** The population that earns a label at zoom 1, 2, 3 and so on. Smaller towns come last. */
const POPULATION_BY_ZOOM = [8e6, 3e6, 1.2e6, 500e3, 200e3, 100e3, 40e3, 15e3];
const CAPITAL_WEIGHT = 4;

export interface Town {
  fromZoom: number;
  feature: Feature;
}

/** Every town that gets a label, largest first. */
export function readTowns(): Town[] {
  return readGeoNames()
    .filter(({ featureCode }) => !GONE.includes(featureCode))
    .filter((town) => town.population >= SMALLEST_TOWN_ABROAD || town.countryCode === 'KR')
    .sort((a, b) => b.population - a.population)
    .flatMap((town): Town[] => {
      const names = namesOf(town);
      if (!names) return [];
      const weight = town.population * (town.featureCode === 'PPLC' ? CAPITAL_WEIGHT : 1);
      const fromZoom = 1 + POPULATION_BY_ZOOM.filter((needed) => weight < needed).length;
      const feature: Feature = {
        type: 'Feature',
        properties: { ...names, fromZoom },
        geometry: { type: 'Point', coordinates: town.position },
      };
      return [{ fromZoom, feature }];
    });
}
