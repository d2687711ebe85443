import type { Mood } from '@pado/core/mood/feelings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { pleasureColour } from '../../theme/pleasureColour';
import { size as sizes } from '../../theme/sizes';
import { useTheme } from '../../theme/Theme';
import { BACK_WAVE_OPACITY, RESTING_MOOD, SKY_OPACITY, WAVE_BOX, wavePath } from './waveShape';

interface WaveGlyphProps {
  /** Null draws Pado's own mark. */
  mood: Mood | null;
  size?: number;
}

/** A still wave that needs no canvas, for lists and other places that show many. */
export function WaveGlyph({ mood, size = sizes.glyph }: WaveGlyphProps): ReactElement {
  const { colours } = useTheme();
  const fill = mood ? pleasureColour(mood.pleasure, colours.water) : colours.primary;
  const shape = mood ?? RESTING_MOOD;
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, borderRadius: size / 2, overflow: 'hidden' }}
    >
      <Svg width={size} height={size} viewBox={`0 0 ${WAVE_BOX} ${WAVE_BOX}`}>
        <Rect width={WAVE_BOX} height={WAVE_BOX} fill={fill} opacity={SKY_OPACITY} />
        <Path d={wavePath(shape, 'back', 0)} fill={fill} opacity={BACK_WAVE_OPACITY} />
        <Path d={wavePath(shape, 'front', 0)} fill={fill} />
      </Svg>
    </View>
  );
}
