import type { Report } from '@pado/core/charts/report';
import { AXES, type Axis } from '@pado/core/mood/draft';
import { toHundredths } from '@pado/core/numbers';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Gauge } from '../../components/Gauge';
import { Section } from '../../components/Section';
import { Column, Row } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
import { useFormat, useT } from '../../i18n/useT';
import { AXIS_COLOURS } from '../../theme/axisColours';
import { useTheme } from '../../theme/Theme';
import { AxisEnds } from '../insights/AxisLabel';

const ARROWS = { higher: ArrowUp, lower: ArrowDown };

function AxisFigures({ report, axis }: { report: Report; axis: Axis }): ReactElement {
  const t = useT('reports');
  const insights = useT('insights');
  const format = useFormat();
  const colour = AXIS_COLOURS[useTheme().scheme][axis];
  const name = <Text weight="semibold">{useT('mood')(`axis.${axis}.name`)}</Text>;
  const [summary, change] = [report.statistics[axis], report.changes[axis]];
  if (!summary) {
    return (
      <Row accessible spread wrap>
        {name}
        <Text tone="muted">{insights('notRecorded')}</Text>
      </Row>
    );
  }

  const { mean, sd } = summary;
  const spread = sd === null ? null : { low: mean - sd, high: mean + sd };
  const verdict = change?.verdict;
  const facts = [
    sd === null ? t('noSpread') : t('spread', { sd: toHundredths(sd).toFixed(2) }),
    change &&
      t(change.difference === 0 ? 'same' : 'difference', {
        difference: format.signed(change.difference),
        before: t(`before.${report.kind}`),
      }),
  ];
  return (
    <Column accessible gap="xs" testID={`mean-${axis}`}>
      <Column>
        <Row>
          <Row grow wrap>
            {name}
            {(verdict === 'higher' || verdict === 'lower') && (
              <Badge tone="primary" icon={ARROWS[verdict]} label={t(`verdict.${verdict}`)} />
            )}
          </Row>
          <Text variant="figure">{format.signed(mean)}</Text>
        </Row>
        <Caption>{facts.filter(Boolean).join(' · ')}</Caption>
      </Column>
      <Column>
        <Gauge value={mean} range={spread} earlier={change?.earlierMean} colour={colour} />
        <AxisEnds axis={axis} />
      </Column>
    </Column>
  );
}

export function AxesCard({ report }: { report: Report }): ReactElement {
  const t = useT('reports');
  const change = report.changes.pleasure;
  const key = [
    t('key.gauge'),
    change && t('key.ring', { before: t(`before.${report.kind}`) }),
    change && t(change.verdict === 'untested' ? 'key.untested' : 'key.arrow'),
  ];
  return (
    <Section label={t('averages')}>
      <Card>
        <Column gap="xl">
          {AXES.map((axis) => (
            <AxisFigures key={axis} report={report} axis={axis} />
          ))}
          <Caption>{key.filter(Boolean).join(' ')}</Caption>
        </Column>
      </Card>
    </Section>
  );
}
