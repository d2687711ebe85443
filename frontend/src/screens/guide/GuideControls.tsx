import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useT } from '../../i18n/useT';
import type { GuideTimer } from './useGuideTimer';

interface GuideControlsProps {
  timer: GuideTimer;
  length: number;
  /** Where the main button skips to. */
  next: number;
}

export function GuideControls({ timer, length, next }: GuideControlsProps): ReactElement {
  const t = useT('recommendation');
  const left = length - timer.seconds;
  const time = `${Math.floor(left / 60)}:${String(left % 60).padStart(2, '0')}`;
  return (
    <Column gap="md">
      <Text role="timer" weight="medium" tone="muted" centred>
        {t('guide.timeLeft', { time })}
      </Text>
      <ProgressBar label={t('guide.progress')} fraction={timer.seconds / length} />
      <Row gap="md">
        <IconButton
          icon={timer.isRunning ? Pause : Play}
          label={t(timer.isRunning ? 'guide.pause' : 'guide.resume')}
          onPress={timer.toggle}
        />
        <Button
          look="tinted"
          label={t(next < length ? 'guide.next' : 'guide.finish')}
          onPress={() => timer.skipTo(next)}
          style={styles.main}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ main: { flex: 1 } });
