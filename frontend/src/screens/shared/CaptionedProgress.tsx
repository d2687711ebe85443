import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ProgressBar } from '../../components/ProgressBar';
import { Column } from '../../components/Stack';
import { Caption } from '../../components/Text';

/** How far along the way an empty state is, with its label shown under the bar. */
export function CaptionedProgress(bar: ComponentProps<typeof ProgressBar>): ReactElement {
  return (
    <Column gap="sm" style={styles.progress}>
      <ProgressBar {...bar} />
      <Caption aria-hidden centred>
        {bar.label}
      </Caption>
    </Column>
  );
}

const styles = StyleSheet.create({ progress: { width: '70%' } });
