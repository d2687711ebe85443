import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeroWave } from '../../components/wave/HeroWave';
import { WaveGlyph } from '../../components/wave/WaveGlyph';

/** Each sits where it would on the check-in pad. Places and widths are in widths of the mark. */
const MOODS = [
  { x: -0.72, y: -0.4, width: 0.34, mood: { pleasure: -0.9, arousal: 0.9, dominance: 0.1 } },
  { x: -0.7, y: 0.36, width: 0.24, mood: { pleasure: -0.5, arousal: -0.7, dominance: -0.5 } },
  { x: 0.68, y: -0.46, width: 0.27, mood: { pleasure: 0.95, arousal: 0.8, dominance: 0.5 } },
  { x: 0.75, y: 0.3, width: 0.36, mood: { pleasure: 0.55, arousal: -0.5, dominance: 0.3 } },
];
const HEIGHT = 1.25;

/** Pado's mark, among four of the feelings that it can show. */
export function WaveCircle({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden style={[styles.stage, { height: size * HEIGHT }]}>
      <HeroWave mood={null} size={size} />
      {MOODS.map(({ x, y, width, mood }) => (
        <View
          key={mood.pleasure}
          style={[
            styles.glyph,
            { transform: [{ translateX: x * size }, { translateY: y * size }] },
          ]}
        >
          <WaveGlyph mood={mood} size={Math.round(width * size)} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', justifyContent: 'center' },
  glyph: { position: 'absolute' },
});
