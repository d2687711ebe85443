import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
import { WaveGlyph } from '../../components/wave/WaveGlyph';
import { size } from '../../theme/sizes';
import { useTheme } from '../../theme/Theme';

interface WaveCardProps {
  title: string;
  detail?: string;
  look?: 'tinted' | 'plain';
}

/** A screen's one main fact, beside Pado's mark. */
export function WaveCard({ title, detail, look = 'tinted' }: WaveCardProps): ReactElement {
  const { isTextLarge } = useTheme();
  return (
    <Card look={look}>
      <Row gap="lg">
        {!isTextLarge && <WaveGlyph mood={null} size={size.button} />}
        <Column grow>
          <Text variant="figure">{title}</Text>
          {detail !== undefined && <Caption>{detail}</Caption>}
        </Column>
      </Row>
    </Card>
  );
}
