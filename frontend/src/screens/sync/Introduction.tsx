import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { space } from '../../theme/sizes';

export function Introduction({ title, body }: { title: string; body: string }): ReactElement {
  return (
    <Column gap="sm" style={styles.room}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text tone="muted">{body}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ room: { paddingVertical: space.sm } });
