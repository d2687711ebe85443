import type { Trigger } from '@pado/core/analysis/trigger';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
import { useFormat, useT } from '../../i18n/useT';
import { size } from '../../theme/sizes';
import { useRouter } from '../routes';
import { EffectBar } from './EffectBar';
import { factorIcon } from './factorIcon';
import { GradeBadge } from './GradeBadge';
import { TriggerSentence } from './TriggerSentence';
import { useTriggerWords } from './useTriggerWords';

export function TriggerCard({ trigger, reach }: { trigger: Trigger; reach: number }): ReactElement {
  const pleasure = useT('mood')('axis.pleasure.name');
  const format = useFormat();
  const words = useTriggerWords();
  const router = useRouter();
  const tone = trigger.grade === 'strong' ? 'ink' : 'muted';

  return (
    <Card onPress={() => router.navigate('TriggerDetail', { triggerId: trigger.id })}>
      <Column gap="sm">
        <Row spread wrap>
          <Row style={styles.title}>
            <Icon of={factorIcon(trigger)} tone={tone} />
            <Text variant="subheading">{words.name(trigger)}</Text>
          </Row>
          <GradeBadge grade={trigger.grade} />
        </Row>
        <TriggerSentence trigger={trigger} tone={tone} />
      </Column>
      <EffectBar trigger={trigger} reach={reach} />
      <Row>
        <Column grow>
          <Caption>
            <Text variant="caption" weight="semibold" tone={tone}>
              {pleasure} {format.signed(trigger.effect)}
            </Text>
            {` · ${words.range(trigger)}`}
          </Caption>
          <Caption>{words.counts(trigger)}</Caption>
        </Column>
        <Icon of={ChevronRight} tone="muted" size={size.smallIcon} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
