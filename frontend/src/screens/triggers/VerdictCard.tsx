import type { Trigger } from '@pado/core/analysis/trigger';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat, useT } from '../../i18n/useT';
import { EffectBar } from './EffectBar';
import { factorIcon } from './factorIcon';
import { GradeBadge } from './GradeBadge';
import { ShowOnMap } from './ShowOnMap';
import { TriggerSentence } from './TriggerSentence';
import { useTriggerWords } from './useTriggerWords';

export function VerdictCard({ trigger, reach }: { trigger: Trigger; reach: number }): ReactElement {
  const pleasure = useT('mood')('axis.pleasure.name');
  const format = useFormat();
  const words = useTriggerWords();
  return (
    <Card>
      <Row spread wrap>
        <GradeBadge grade={trigger.grade} />
        <Text variant="caption" tone="muted">
          {words.counts(trigger)}
        </Text>
      </Row>
      <Row gap="md">
        <IconTile of={factorIcon(trigger)} />
        <Column grow>
          <Text variant="figure">
            {pleasure} {format.signed(trigger.effect)}
          </Text>
          <Text variant="caption" tone="muted">
            {words.range(trigger)}
          </Text>
        </Column>
      </Row>
      <TriggerSentence trigger={trigger} />
      <EffectBar trigger={trigger} reach={reach} />
      {trigger.kind === 'place' && <ShowOnMap lat={trigger.lat} lng={trigger.lng} />}
    </Card>
  );
}
