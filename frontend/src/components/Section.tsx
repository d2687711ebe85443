import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme/sizes';
import { Column } from './Stack';
import { Heading } from './Text';

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Heading variant="caption" weight="semibold" tone="muted" style={styles.label}>
      {children}
    </Heading>
  );
}

export interface SectionProps {
  label?: string;
  children: ReactNode;
}

/** Part of a screen, under a small label. */
export function Section({ label, children }: SectionProps): ReactElement {
  return (
    <Column gap="sm">
      {label !== undefined && <SectionLabel>{label}</SectionLabel>}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ label: { marginTop: space.sm, paddingHorizontal: space.xs } });
