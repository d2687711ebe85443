import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Stack';
import { Heading } from '../../components/Text';
import { useTheme } from '../../theme/Theme';

interface CardTitleProps {
  icon: LucideIcon;
  text: string;
  children?: ReactNode;
}

export function CardTitle({ icon, text, children }: CardTitleProps): ReactElement {
  const { isTextLarge } = useTheme();
  return (
    <Row gap="md">
      {!isTextLarge && <IconTile of={icon} />}
      <Column grow>
        <Heading>{text}</Heading>
      </Column>
      {children}
    </Row>
  );
}
