import type { Trigger } from '@pado/core/analysis/trigger';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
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
        <Caption>{words.counts(trigger)}</Caption>
      </Row>
      <Row gap="md">
        <IconTile of={factorIcon(trigger)} />
        <Column grow>
          <Text variant="figure">
            {pleasure} {format.signed(trigger.effect)}
          </Text>
          <Caption>{words.range(trigger)}</Caption>
        </Column>
      </Row>
      <TriggerSentence trigger={trigger} />
      <EffectBar trigger={trigger} reach={reach} />
      {trigger.kind === 'place' && <ShowOnMap lat={trigger.lat} lng={trigger.lng} />}
    </Card>
  );
}
