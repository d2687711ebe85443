import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useT } from '../../i18n/useT';
import { useEntryPages } from '../../store/useEntryPages';
import type { ScreenProps } from '../routes';
import { EntriesByDay } from './EntriesByDay';

/** The entries behind a chart, a pattern or a place. */
export function EntryListScreen({ route }: ScreenProps<'EntryList'>): ReactElement {
  const t = useT('history');
  const { title, of: among } = route.params;
  return (
    <Screen isFixed header={<Header title={title} />}>
      <EntriesByDay pages={useEntryPages({ among })} subject={among}>
        <EmptyState title={t('noneHereTitle')} body={t('noneHereBody')} />
      </EntriesByDay>
    </Screen>
  );
}
