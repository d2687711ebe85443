import Lock from 'lucide-react-native/icons/lock';
import Pointer from 'lucide-react-native/icons/pointer';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Arrive } from '../../components/Arrive';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Heading, Text } from '../../components/Text';
import { useT } from '../../i18n/useT';
import { space } from '../../theme/sizes';
import { useTheme } from '../../theme/Theme';
import { WaveCircle } from './WaveCircle';

const POINTS = [
  { name: 'checkIn', icon: Pointer },
  { name: 'patterns', icon: Sparkles },
  { name: 'privacy', icon: Lock },
] as const;

export function Pitch(): ReactElement {
  const t = useT('signIn');
  const { height } = useWindowDimensions();
  const { isCramped } = useTheme();
  return (
    <Arrive style={[styles.pitch, isCramped && styles.close]}>
      <WaveCircle size={Math.round(height / (isCramped ? 7 : 5))} />
      <Column gap="sm">
        <Heading variant="title" centred>
          {t('title')}
        </Heading>
        <Text tone="muted" centred>
          {t('tagline')}
        </Text>
      </Column>
      {!isCramped && (
        <Column gap="md" style={styles.points}>
          {POINTS.map(({ name, icon }) => (
            <Row key={name} gap="md">
              <Icon of={icon} tone="primary" />
              <Text>{t(`pitch.${name}`)}</Text>
            </Row>
          ))}
        </Column>
      )}
    </Arrive>
  );
}

const styles = StyleSheet.create({
  pitch: { flexGrow: 1, justifyContent: 'center', gap: space.xxl },
  close: { gap: space.md },
  points: { alignSelf: 'center', maxWidth: '100%' },
});
