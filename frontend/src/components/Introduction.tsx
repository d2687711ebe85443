import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme/sizes';
import { Column } from './Stack';
import { Heading, Text } from './Text';

export function Introduction({ title, body }: { title: string; body: string }): ReactElement {
  return (
    <Column gap="sm" style={styles.room}>
      <Heading variant="title">{title}</Heading>
      <Text tone="muted">{body}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ room: { paddingVertical: space.sm } });
