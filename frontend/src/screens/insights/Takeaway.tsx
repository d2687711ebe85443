import type { ReactElement } from 'react';
import { Column } from '../../components/Stack';
import { Caption, Heading } from '../../components/Text';
import { useTheme } from '../../theme/Theme';

/** What a chart says in one sentence, over the facts that it rests on. */
export function Takeaway({ sentence, basis }: { sentence: string; basis: string[] }): ReactElement {
  return (
    <Column gap="xs">
      <Heading>{sentence}</Heading>
      <Caption>{basis.join(useTheme().isTextLarge ? '\n' : ' · ')}</Caption>
    </Column>
  );
}
