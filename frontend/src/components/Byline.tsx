import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { size } from '../theme/sizes';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Caption } from './Text';

/** A quiet line with a small icon. */
export function Byline({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  return (
    <Row gap="xs">
      <Icon of={icon} tone="muted" size={size.smallIcon} />
      <Caption>{text}</Caption>
    </Row>
  );
}
