import { worldSize, type Camera } from '@pado/core/map/camera';
import {
  contains,
  metresRoundWorldAt,
  project,
  type Box,
  type Point,
} from '@pado/core/map/projection';
import { gridIn, scaleBarFor, type Grid } from '@pado/core/map/scale';
import { PLACE_RADIUS_METRES } from '@pado/core/places/distance';
import { Skia, type SkColor } from '@shopify/react-native-skia';
import type { MapPlace, MoodMap } from '../../../services/map/moodMap';
import type { Pin } from '../../../services/map/pins';
import { pleasureColour, textColourOn } from '../../../theme/pleasureColour';
import { layOutCaptions, type Caption } from './captions';
import type { GroundTile, TileShapes } from './useGround';
import { measure, type Look, type Words } from './words';

const LONE_PIN_RADIUS = 9;
const COUNT_PADDING = 5;
const GLOW = 7;
/** A smaller halo would be hidden by its own pin. */
const SMALLEST_HALO = 20;
/** A larger halo has room for its name inside it. */
const LARGEST_HALO_CLEARED = 44;
const GRID_FROM_ZOOM = 9;
const NO_GRID = { xs: [], ys: [] };

interface Marker {
  at: Point;
  radius: number;
  /** The width of the soft ring that stands in for a halo too small to see. */
  glow: number;
  colour: SkColor;
  count: Words | null;
}

interface Halo {
  at: Point;
  /** As a share of the world's width. */
  radius: number;
  colour: SkColor;
}

/** Everything around the view, measured and coloured, so that a frame has only to draw it. */
export interface Scene {
  tiles: TileShapes[] | null;
  grid: Grid;
  halos: Halo[];
  markers: Marker[];
  captions: Caption[];
}

function haloFor(
  { centre, meanPleasure, isRough }: MapPlace,
  zoom: number,
  look: Look,
): Halo | null {
  const radius = PLACE_RADIUS_METRES / metresRoundWorldAt(centre.lat);
  if (isRough || radius * worldSize(zoom) < SMALLEST_HALO) return null;
  const colour = Skia.Color(pleasureColour(meanPleasure, look.colours.pleasure));
  return { at: project(centre), radius, colour };
}

function markerFor({ at, count, meanPleasure }: Pin<MapPlace>, glow: number, look: Look): Marker {
  const colour = pleasureColour(meanPleasure, look.colours.pleasure);
  const words = count > 1 ? measure(String(count), look.fonts.large, textColourOn(colour)) : null;
  const radius = words
    ? Math.hypot(words.size.width, words.size.height) / 2 + COUNT_PADDING
    : LONE_PIN_RADIUS;
  return { at, radius, glow, colour: Skia.Color(colour), count: words };
}

export function buildScene(
  moodMap: MoodMap,
  ground: GroundTile[] | undefined,
  anchor: Camera,
  bounds: Box,
  look: Look,
): Scene {
  const halos = new Map<MapPlace, Halo>();
  const pins = moodMap.pins(bounds, anchor.zoom).map((pin) => {
    const halo = haloFor(pin.place, anchor.zoom, look);
    if (halo) halos.set(pin.place, halo);
    const marker = markerFor(pin, halo ? 0 : GLOW, look);
    const haloRadius = (halo?.radius ?? 0) * worldSize(anchor.zoom);
    const ring = haloRadius <= LARGEST_HALO_CLEARED ? haloRadius : 0;
    return { ...pin, marker, clearance: Math.max(marker.radius + GLOW, ring) };
  });
  const towns = ground?.flatMap((tile) => tile.towns.filter(({ at }) => contains(bounds, at)));

  return {
    tiles: ground?.map(({ shapes }) => shapes) ?? null,
    grid: anchor.zoom < GRID_FROM_ZOOM ? NO_GRID : gridIn(bounds, scaleBarFor(anchor)),
    halos: [...halos.values()],
    markers: pins.map(({ marker }) => marker),
    captions: layOutCaptions(pins, towns ?? [], anchor, look),
  };
}
