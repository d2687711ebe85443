import { convertToRGBA, interpolateColor } from 'react-native-reanimated';
import { PLEASURE_STOPS, type Ramp } from './colours';

export function pleasureColour(pleasure: number, ramp: Ramp): string {
  'worklet';
  return interpolateColor(pleasure, PLEASURE_STOPS, ramp, 'RGB', { gamma: 1 });
}

/** The luminance at which black and white contrast equally, both above 4.5:1. */
const EVEN_LUMINANCE = 0.179;

/** Black or white, whichever reads better on this colour. */
export function textColourOn(background: string): string {
  const [red = 0, green = 0, blue = 0] = convertToRGBA(background).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue > EVEN_LUMINANCE ? '#000000' : '#FFFFFF';
}
