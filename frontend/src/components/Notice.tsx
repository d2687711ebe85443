import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useT } from '../i18n/useT';
import { radius, space } from '../theme/sizes';
import { themedStyles } from '../theme/themedStyles';
import { Button, type Action } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  text: string;
  isError?: boolean;
  icon?: LucideIcon;
  action?: Action;
  /** Offers "Try again". */
  onRetry?: () => void;
}

/** A quiet line in the page: offline, a warning, or a failure beside what caused it. */
export function Notice({ text, isError, icon, action, onRetry }: NoticeProps): ReactElement {
  const t = useT('common');
  const styles = useStyles();
  useAnnouncement(isError ? text : null);
  return (
    <Column gap="md" style={[styles.notice, isError && styles.error]}>
      <Row gap="md">
        <Icon of={icon ?? (isError ? CircleAlert : Info)} tone={isError ? 'danger' : 'muted'} />
        <Text
          role={isError ? 'alert' : 'status'}
          variant="caption"
          tone={isError ? 'danger' : 'ink'}
        >
          {text}
        </Text>
      </Row>
      {action && <Button {...action} look="inset" compact />}
      {onRetry && <Button label={t('retry')} onPress={onRetry} look="inset" compact />}
    </Column>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  notice: { padding: space.md, borderRadius: radius.control, backgroundColor: colours.soft },
  error: { backgroundColor: colours.dangerTint },
}));
