import { AXES } from '@pado/core/mood/draft';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { Caption, Heading } from '../../components/Text';
import { WaveGlyph } from '../../components/wave/WaveGlyph';
import { useT } from '../../i18n/useT';

const ORDINARY = { pleasure: 0.7, arousal: 0, dominance: 0 };

/** Shows each axis at its two ends, so the wave can be read from the first check-in on. */
export function WaveLegend(): ReactElement {
  const t = useT('onboarding');
  return (
    <Card>
      <Heading weight="semibold">{t('wave.title')}</Heading>
      {AXES.map((axis) => (
        <Row key={axis} gap="md">
          <Row gap="xs">
            <WaveGlyph mood={{ ...ORDINARY, [axis]: -0.9 }} />
            <WaveGlyph mood={{ ...ORDINARY, [axis]: 0.9 }} />
          </Row>
          <Column grow>
            <Caption>{t(`wave.${axis}`)}</Caption>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
