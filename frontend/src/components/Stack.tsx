import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space, type Space } from '../theme/sizes';

interface ColumnProps extends ViewProps {
  gap?: Space;
  /** Takes the room that is left. */
  grow?: boolean;
  centred?: boolean;
}

export function Column({ gap, grow, centred, style, ...rest }: ColumnProps): ReactElement {
  return (
    <View
      {...rest}
      style={[gap && { gap: space[gap] }, grow && styles.grow, centred && styles.centred, style]}
    />
  );
}

interface RowProps extends Omit<ColumnProps, 'centred'> {
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
  wrap?: boolean;
}

export function Row({ gap = 'sm', spread, wrap, style, ...rest }: RowProps): ReactElement {
  return (
    <Column
      {...rest}
      gap={gap}
      style={[styles.row, spread && styles.spread, wrap && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  centred: { alignItems: 'center' },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
