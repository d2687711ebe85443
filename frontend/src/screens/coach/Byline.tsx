import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { size } from '../../theme/sizes';

/** A quiet line with a small icon. */
export function Byline({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  return (
    <Row gap="xs">
      <Icon of={icon} tone="muted" size={size.smallIcon} />
      <Text variant="caption" tone="muted">
        {text}
      </Text>
    </Row>
  );
}
