import {
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkFont,
  type SkPaint,
  type SkTypeface,
} from '@shopify/react-native-skia';
import { MAP_COLOURS } from '../../../theme/mapColours';
import type { Theme } from '../../../theme/Theme';
import type { TextVariant } from '../../../theme/typography';

/** In tile units. Rounded corners keep a shore soft when it is drawn far beyond its detail. */
const SHORE_ROUNDING = 7;
const INLAND_ROUNDING = 24;

type PaintName =
  | 'sea'
  | 'land'
  | 'lake'
  | 'river'
  | 'border'
  | 'grid'
  | 'mood'
  | 'haloEdge'
  | 'pinRim'
  | 'text'
  | 'textEdge';

export type Paints = Record<PaintName, SkPaint>;
export type Fonts = Record<'small' | 'large', SkFont>;

function fill(colour: string): SkPaint {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(colour));
  return paint;
}

function stroke(colour: string, width: number): SkPaint {
  const paint = fill(colour);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  paint.setStrokeJoin(StrokeJoin.Round);
  return paint;
}

function rounded(paint: SkPaint, radius: number): SkPaint {
  paint.setPathEffect(Skia.PathEffect.MakeCorner(radius));
  paint.setStrokeCap(StrokeCap.Round);
  return paint;
}

/** Paints for moods and text take their colour as they are used. */
export function makePaints({ scheme, colours }: Theme): Paints {
  const { land, water, border, grid, pinRim } = MAP_COLOURS[scheme];
  return {
    sea: fill(water),
    land: rounded(fill(land), SHORE_ROUNDING),
    lake: rounded(fill(water), INLAND_ROUNDING),
    river: rounded(stroke(water, 1), INLAND_ROUNDING),
    border: stroke(border, 1),
    grid: stroke(grid, 1),
    mood: fill(land),
    haloEdge: stroke(land, 1.5),
    pinRim: fill(pinRim),
    text: fill(colours.ink),
    textEdge: stroke(land, 3),
  };
}

export function makeFonts({ font }: Theme, typeface: SkTypeface): Fonts {
  function sized(variant: TextVariant): SkFont {
    const made = Skia.Font(typeface, font(variant, 'semibold', 'picture').fontSize);
    made.setSubpixel(true);
    made.setLinearMetrics(true);
    return made;
  }
  return { small: sized('micro'), large: sized('caption') };
}
