import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/Stack';
import { HeroWave } from '../../components/wave/HeroWave';
import { WaveGlyph } from '../../components/wave/WaveGlyph';
import { space } from '../../theme/sizes';

const SIZES = { outer: 32, inner: 48, centre: 76 };

/** Pado's own wave between low and high ones. */
export function WaveSpectrum(): ReactElement {
  return (
    <Row style={styles.centred}>
      <WaveGlyph size={SIZES.outer} mood={{ pleasure: -1, arousal: -0.4, dominance: -0.4 }} />
      <WaveGlyph size={SIZES.inner} mood={{ pleasure: -0.55, arousal: 0.7, dominance: -0.1 }} />
      <HeroWave size={SIZES.centre} mood={null} />
      <WaveGlyph size={SIZES.inner} mood={{ pleasure: 0.55, arousal: -0.3, dominance: 0.2 }} />
      <WaveGlyph size={SIZES.outer} mood={{ pleasure: 1, arousal: 0.7, dominance: 0.5 }} />
    </Row>
  );
}

const styles = StyleSheet.create({ centred: { justifyContent: 'center', marginTop: space.md } });
