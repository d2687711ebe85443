import type { Trigger } from '@pado/core/analysis/trigger';
import type { ReactElement } from 'react';
import { Gauge } from '../../components/Gauge';
import { Column, Row } from '../../components/Stack';
import { useT } from '../../i18n/useT';
import { useTheme } from '../../theme/Theme';
import { AxisLabel } from '../insights/AxisLabel';

const SHORTEST_REACH = 0.6;
const LABELS = [
  { name: 'low', textAlign: 'left' },
  { name: 'middle', textAlign: 'center' },
  { name: 'high', textAlign: 'right' },
] as const;

/** One scale for all of a person's triggers, so that their bars can be compared. */
export function reachOf(triggers: readonly Trigger[]): number {
  return Math.max(SHORTEST_REACH, ...triggers.flatMap(({ range }) => [-range.low, range.high]));
}

interface EffectBarProps {
  trigger: Trigger;
  reach: number;
}

/** The effect as a dot on its likely range. The figures beside it say the same in words. */
export function EffectBar({ trigger, reach }: EffectBarProps): ReactElement {
  const { effect, range, grade } = trigger;
  const t = useT('triggers');
  const [lowest, low, , high, highest] = useTheme().colours.pleasure;
  const [colour, backgroundColor] = effect > 0 ? [highest, high] : [lowest, low];
  const band = { backgroundColor, opacity: grade === 'strong' ? 1 : 0.5 };
  return (
    <Column aria-hidden gap="xs">
      <Gauge value={effect} range={range} reach={reach} colour={colour} bandStyle={band} />
      <Row>
        {LABELS.map(({ name, textAlign }) => (
          <AxisLabel key={name} style={{ flex: 1, textAlign }}>
            {t(`scale.${name}`)}
          </AxisLabel>
        ))}
      </Row>
    </Column>
  );
}
