import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Stack';
import { Heading, Text } from '../../components/Text';
import { useT } from '../../i18n/useT';
import { careDismissedAt, dismissCare, isInLowRun } from '../../services/care/lowMood';
import { useLocalQuery } from '../../store/useLocalQuery';
import { space } from '../../theme/sizes';
import { useRouter } from '../routes';
import { useAction } from '../shared/useAction';

export function LowMoodCard(): ReactElement | null {
  const t = useT('care');
  const router = useRouter();
  const dismiss = useAction(dismissCare);
  const { data: isDue } = useLocalQuery({
    key: ['lowRun'],
    topics: ['entry', careDismissedAt.topic],
    read: isInLowRun,
  });
  if (!isDue) return null;
  return (
    <Card look="tinted">
      <Column gap="xs">
        <Row gap="md" style={styles.heading}>
          <Icon of={HeartHandshake} tone="primary" />
          <Column grow>
            <Heading>{t('lowMood.title')}</Heading>
          </Column>
          <IconButton bare icon={X} label={t('lowMood.dismiss')} onPress={() => dismiss.mutate()} />
        </Row>
        <Text>{t('lowMood.body')}</Text>
      </Column>
      <Button compact label={t('lowMood.open')} onPress={() => router.navigate('HelpLines')} />
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: -space.sm, marginRight: -space.md } });
