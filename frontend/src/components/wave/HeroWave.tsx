import type { Mood } from '@pado/core/mood/feelings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { pleasureColour } from '../../theme/pleasureColour';
import { radius } from '../../theme/sizes';
import { useTheme } from '../../theme/Theme';
import { LiveWave } from './LiveWave';

interface HeroWaveProps {
  /** Null draws Pado's own mark. */
  mood: Mood | null;
  size: number;
}

/** A large moving wave in its own soft light. */
export function HeroWave({ mood, size }: HeroWaveProps): ReactElement {
  const { colours } = useTheme();
  const liveMood = useDerivedValue(() => mood);
  const light = mood ? pleasureColour(mood.pleasure, colours.water) : colours.primary;
  return (
    <View style={styles.hero}>
      <View style={[styles.glow, { boxShadow: `0 0 ${size / 4}px ${light}` }]} />
      <LiveWave mood={liveMood} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignSelf: 'center' },
  glow: { position: 'absolute', inset: 0, opacity: 0.35, borderRadius: radius.pill },
});
