import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../i18n/useT';
import { size } from '../theme/sizes';
import { useTheme } from '../theme/Theme';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Heading } from './Text';

interface TabHeaderProps {
  title: string;
  right?: ReactNode;
}

export function TabHeader({ title, right }: TabHeaderProps): ReactElement {
  return (
    <Row spread style={styles.bar}>
      <Heading variant="title">{title}</Heading>
      {right}
    </Row>
  );
}

export function BackButton({ onPress }: { onPress?: () => void }): ReactElement {
  const t = useT('common');
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeft}
      label={t('back')}
      onPress={onPress ?? (() => navigation.goBack())}
    />
  );
}

interface HeaderProps extends Partial<TabHeaderProps> {
  /** Replaces Back. */
  left?: ReactNode;
}

export function Header({ title, left = <BackButton />, right }: HeaderProps): ReactElement {
  const variant = useTheme().isNarrow ? 'body' : 'subheading';
  return (
    <Row spread style={styles.bar}>
      <View style={styles.side}>{left}</View>
      {title !== undefined && (
        <Heading variant={variant} weight="semibold" maxScale="oneLine" centred>
          {title}
        </Heading>
      )}
      <View style={styles.side}>{right}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: size.touch },
  side: { minWidth: size.touch },
});
