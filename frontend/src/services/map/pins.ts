import { MAX_ZOOM, MIN_ZOOM, worldSize } from '@pado/core/map/camera';
import { project, unproject, type Box, type Point } from '@pado/core/map/projection';
import type { Coordinates } from '@pado/core/model/place';
import { metresBetween } from '@pado/core/places/distance';
import { least } from 'd3-array';
import Supercluster, { type PointFeature } from 'supercluster';

/** Entries closer than a thumb's width on screen share a pin. */
const CLUSTER_RADIUS = 44;

interface Visited {
  centre: Coordinates;
  entries: (Coordinates & { pleasure: number })[];
}

/** One entry, or a cluster of them. */
export interface Pin<Place> {
  at: Point;
  count: number;
  meanPleasure: number;
  /** The most visited place that it has entries from. */
  place: Place;
  /** How many places have their middle in it. Such a pin carries their label. */
  middles: number;
  /** The zoom at which a pin of several places comes apart, or null if it is all one place. */
  splitsAt: number | null;
}

export type PinIndex<Place> = (bounds: Box, zoom: number) => Pin<Place>[];

/** What a cluster keeps of its entries. Places go by their rank. */
interface Tally {
  pleasure: number;
  middles: number;
  firstPlace: number;
  lastPlace: number;
}

function addTally(total: Tally, part: Tally): void {
  total.pleasure += part.pleasure;
  total.middles += part.middles;
  total.firstPlace = Math.min(total.firstPlace, part.firstPlace);
  total.lastPlace = Math.max(total.lastPlace, part.lastPlace);
}

function pointsOf({ centre, entries }: Visited, rank: number): PointFeature<Tally>[] {
  const middle = least(entries, (entry) => metresBetween(entry, centre));
  return entries.map((entry) => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [entry.lng, entry.lat] },
    properties: {
      pleasure: entry.pleasure,
      middles: entry === middle ? 1 : 0,
      firstPlace: rank,
      lastPlace: rank,
    },
  }));
}

/** Clusters the entries of places, which come most visited first, for every zoom. */
export function indexPins<Place extends Visited>(places: readonly Place[]): PinIndex<Place> {
  // Supercluster's zooms start at 0, so they are counted from the map's furthest.
  const clusters = new Supercluster<Tally, Tally>({
    extent: worldSize(MIN_ZOOM),
    maxZoom: MAX_ZOOM - MIN_ZOOM,
    radius: CLUSTER_RADIUS,
    reduce: addTally,
  }).load(places.flatMap(pointsOf));

  return ({ left, top, right, bottom }, zoom) => {
    const from = unproject({ x: Math.max(0, left), y: bottom });
    const to = unproject({ x: Math.min(1, right), y: top });
    return clusters
      .getClusters([from.lng, from.lat, to.lng, to.lat], zoom - MIN_ZOOM)
      .map(({ geometry, properties: tally }) => {
        const [lng = 0, lat = 0] = geometry.coordinates;
        const cluster = 'cluster_id' in tally ? tally : null;
        const count = cluster?.point_count ?? 1;
        return {
          at: project({ lat, lng }),
          count,
          meanPleasure: tally.pleasure / count,
          place: places[tally.firstPlace] as Place,
          middles: tally.middles,
          splitsAt:
            cluster && tally.firstPlace !== tally.lastPlace
              ? clusters.getClusterExpansionZoom(cluster.cluster_id) + MIN_ZOOM
              : null,
        };
      });
  };
}
