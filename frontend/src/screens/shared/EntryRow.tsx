import type { ReactElement } from 'react';
import { Press } from '../../components/Press';
import { useRouter } from '../routes';
import { EntrySummary, type EntrySummaryProps } from './EntrySummary';

export function EntryRow(props: EntrySummaryProps): ReactElement {
  const router = useRouter();
  return (
    <Press onPress={() => router.navigate('EntryDetail', { entryId: props.entry.id })}>
      <EntrySummary {...props} />
    </Press>
  );
}
