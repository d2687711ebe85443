import type { Size } from '@pado/core/map/camera';
import type { Locale } from '@pado/core/model/settings';
import { Skia, type SkColor, type SkFont } from '@shopify/react-native-skia';
import { sum } from 'd3-array';
import type { Colours } from '../../../theme/colours';
import type { Fonts } from './brushes';

export interface Look {
  fonts: Fonts;
  colours: Colours;
  locale: Locale;
}

export interface Words {
  text: string;
  font: SkFont;
  colour: SkColor;
  size: Size;
}

export function measure(text: string, font: SkFont, colour: string): Words {
  const width = sum(font.getGlyphWidths(font.getGlyphIDs(text)));
  return { text, font, colour: Skia.Color(colour), size: { width, height: font.getSize() } };
}
