import type { ReactElement } from 'react';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useTheme } from '../../theme/Theme';

/** What a chart says in one sentence, over the facts that it rests on. */
export function Takeaway({ sentence, basis }: { sentence: string; basis: string[] }): ReactElement {
  return (
    <Column gap="xs">
      <Text role="heading" variant="subheading">
        {sentence}
      </Text>
      <Text variant="caption" tone="muted">
        {basis.join(useTheme().isTextLarge ? '\n' : ' · ')}
      </Text>
    </Column>
  );
}
