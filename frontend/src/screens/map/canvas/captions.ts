import { offsetOf, type Camera } from '@pado/core/map/camera';
import { boxAround, placeLabels, type Label } from '@pado/core/map/labels';
import type { Point } from '@pado/core/map/projection';
import { sort } from 'd3-array';
import type { Town } from '../../../services/map/decodeTile';
import type { MapPlace } from '../../../services/map/moodMap';
import type { Pin } from '../../../services/map/pins';
import { space } from '../../../theme/sizes';
import { pinName } from '../mapWords';
import { measure, type Look, type Words } from './words';

/** For a whole scene, which covers about six views. */
const MOST_PLACE_NAMES = 24;
const MOST_TOWN_NAMES = 100;
/** This many zooms after it first appears, a town is wider than its name, which may then move. */
const ZOOMS_UNTIL_WIDE = 5;

export interface Caption {
  at: Point;
  /** From `at` to the middle of the words, on screen. */
  shift: Point;
  words: Words;
}

/** A pin, with the radius on screen that captions keep out of. */
export type DrawnPin = Pin<MapPlace> & { clearance: number };

type Wanted = Omit<Caption, 'shift'> & Pick<Label, 'size' | 'shifts'>;

const NO_SHIFT = { x: 0, y: 0 };

// prettier-ignore
const belowAboveOrBeside = (x: number, y: number): Point[] =>
  [{ x: 0, y }, { x: 0, y: -y }, { x, y: 0 }, { x: -x, y: 0 }];

function forPlace(pin: DrawnPin, look: Look): Wanted {
  const { at, clearance } = pin;
  const words = measure(pinName(look.locale, pin), look.fonts.large, look.colours.ink);
  const size = { width: words.size.width + space.sm, height: words.size.height + space.xs };
  const gap = clearance + 1;
  return {
    at,
    words,
    size,
    shifts: belowAboveOrBeside(gap + size.width / 2, gap + size.height / 2),
  };
}

/** A town's name asks for plenty of room, so that the map stays calm. */
function forTown({ at, names, fromZoom }: Town, zoom: number, look: Look): Wanted {
  const isWide = zoom >= fromZoom + ZOOMS_UNTIL_WIDE;
  const words = measure(
    names[look.locale],
    look.fonts[isWide ? 'large' : 'small'],
    look.colours.muted,
  );
  const size = { width: words.size.width + space.xl, height: words.size.height + space.md };
  const aside = [1, 2].flatMap((far) => belowAboveOrBeside(far * space.xxl, far * space.xxl));
  return { at, words, size, shifts: isWide ? [NO_SHIFT, ...aside] : [NO_SHIFT] };
}

/** Names the busiest places, then the largest towns, wherever there is room. */
export function layOutCaptions(
  pins: DrawnPin[],
  towns: Town[],
  anchor: Camera,
  look: Look,
): Caption[] {
  const wanted = [
    ...sort(pins, ({ count }) => -count)
      .filter(({ middles }) => middles > 0)
      .slice(0, MOST_PLACE_NAMES)
      .map((pin) => forPlace(pin, look)),
    ...sort(towns, ({ fromZoom }) => fromZoom)
      .filter(({ fromZoom }) => fromZoom <= anchor.zoom)
      .slice(0, MOST_TOWN_NAMES)
      .map((town) => forTown(town, anchor.zoom, look)),
  ];
  return placeLabels(
    wanted.map((caption) => ({ ...caption, spot: offsetOf(caption.at, anchor) })),
    pins.map(({ at, clearance }) =>
      boxAround(offsetOf(at, anchor), { width: 2 * clearance, height: 2 * clearance }),
    ),
  ).map(({ at, shift, words }) => ({ at, shift, words }));
}
