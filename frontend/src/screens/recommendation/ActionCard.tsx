import Check from 'lucide-react-native/icons/check';
import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Stack';
import { Heading, Text } from '../../components/Text';
import { useHaptics } from '../../components/useHaptics';
import type { Suggestion } from '../../database/recommendations';
import { useLocale, useT } from '../../i18n/useT';
import { markSuggestions, touchSuggestion } from '../../services/coach/recommend';
import { useSession } from '../../store/useSession';
import { useTheme } from '../../theme/Theme';
import { themedStyles } from '../../theme/themedStyles';
import { ACTION_ICONS } from '../coach/actionIcons';
import { AiMark } from '../coach/AiMark';
import { useActionName } from '../coach/useActionName';
import { useRouter } from '../routes';
import { useAction } from '../shared/useAction';

function Reason({ actionKey, reason, reasonLocale }: Suggestion): ReactElement {
  const actions = useT('actions');
  const isByAi = useLocale() === reasonLocale && reason !== null;
  return (
    <Column gap="xs">
      <Text>{isByAi ? reason : actions(`${actionKey}.reason`)}</Text>
      {isByAi && <AiMark />}
    </Column>
  );
}

export function ActionCard({ suggestion }: { suggestion: Suggestion }): ReactElement {
  const { id, actionKey, status } = suggestion;
  const t = useT('recommendation');
  const styles = useStyles();
  const { isTextLarge } = useTheme();
  const name = useActionName(actionKey);
  const session = useSession();
  const router = useRouter();
  const play = useHaptics();
  const { mutate } = useAction(markSuggestions);

  function mark(next: Suggestion['status']): void {
    play(next === 'done' ? 'success' : 'tick');
    mutate({ ids: [id], status: next });
  }
  function start(): void {
    touchSuggestion(session, id);
    router.navigate('Guide', { actionKey, recommendationId: id });
  }

  const isDone = status === 'done';
  const corner = isDone
    ? { icon: Undo, label: t('undo'), onPress: () => mark('shown') }
    : { icon: X, label: t('dismiss'), onPress: () => mark('dismissed') };
  return (
    <Card>
      <Column gap="md" role="group" aria-label={name}>
        <Row gap="md">
          {!isTextLarge && <IconTile of={isDone ? Check : ACTION_ICONS[actionKey]} />}
          <Column grow>
            <Heading>{name}</Heading>
            {isDone && (
              <Text variant="caption" weight="medium" tone="primary">
                {t('done')}
              </Text>
            )}
          </Column>
          <IconButton bare atEnd {...corner} />
        </Row>
        {!isDone && (
          <>
            <Reason {...suggestion} />
            <Row wrap>
              <Button compact label={t('start')} onPress={start} style={styles.half} />
              <Button
                compact
                look="soft"
                label={t('markDone')}
                onPress={() => mark('done')}
                style={styles.half}
              />
            </Row>
          </>
        )}
      </Column>
    </Card>
  );
}

const useStyles = themedStyles(({ isTextLarge }) => ({
  half: { flexGrow: 1, flexBasis: isTextLarge ? '100%' : 0 },
}));
