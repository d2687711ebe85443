import type { DateRange } from '@pado/core/time/localTime';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
import { WaveGlyph } from '../../components/wave/WaveGlyph';
import { useFormat, useT } from '../../i18n/useT';
import { size } from '../../theme/sizes';

interface HistoryCardProps {
  count: number;
  span: DateRange | null;
}

/** How much history is about to leave or arrive. */
export function HistoryCard({ count, span }: HistoryCardProps): ReactElement {
  const t = useT('common');
  const format = useFormat();
  return (
    <Card look="tinted">
      <Row gap="lg">
        <WaveGlyph mood={null} size={size.button} />
        <Column grow>
          <Text variant="figure">{t('checkIns', { count })}</Text>
          {span && <Caption>{format.range(span, 'dayWithYear')}</Caption>}
        </Column>
      </Row>
    </Card>
  );
}
