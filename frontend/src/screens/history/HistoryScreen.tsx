import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useLocale, useT } from '../../i18n/useT';
import { historyFilter, type HistoryChoices } from '../../services/entries/historyFilter';
import { useEntryPages } from '../../store/useEntryPages';
import { useSession } from '../../store/useSession';
import { useWatched } from '../../store/useWatched';
import { space } from '../../theme/sizes';
import { useCheckInAction } from '../checkIn/useOpenCheckIn';
import { EntriesByDay } from './EntriesByDay';
import { SearchBar } from './SearchBar';

const EVERYTHING: HistoryChoices = { text: '', situations: [], feelings: [] };

export function HistoryScreen(): ReactElement {
  const t = useT('history');
  const common = useT('common');
  const locale = useLocale();
  const own = useWatched(useSession().situations);
  const checkIn = useCheckInAction();
  const [isEditing, setIsEditing] = useState(false);
  const [choices, setChoices] = useState(EVERYTHING);
  const applied = useDeferredValue(choices);
  const pages = useEntryPages(
    useMemo(() => historyFilter(locale, own, applied), [locale, own, applied]),
  );

  const isNarrowed =
    pages.isPlaceholderData ||
    Object.values(applied).some(({ length }: string | string[]) => length > 0);
  const hasEntries = isNarrowed || pages.data?.length !== 0;
  const editButton = (
    <Button
      compact
      look="plain"
      label={isEditing ? common('done') : t('edit')}
      onPress={() => setIsEditing(!isEditing)}
      style={styles.edit}
    />
  );
  const header = (
    <>
      <TabHeader title={common('tabs.History')} right={hasEntries && editButton} />
      {hasEntries && <SearchBar choices={choices} onChange={setChoices} />}
    </>
  );

  return (
    <Screen isTab isFixed header={header}>
      <EntriesByDay pages={pages} showsDelete={isEditing} subject={applied}>
        {isNarrowed ? (
          <EmptyState
            icon={SearchX}
            title={t('noMatchTitle')}
            body={t('noMatchBody')}
            action={{ label: t('showEverything'), onPress: () => setChoices(EVERYTHING) }}
          />
        ) : (
          <EmptyState title={t('emptyTitle')} body={t('emptyBody')} action={checkIn} />
        )}
      </EntriesByDay>
    </Screen>
  );
}

const styles = StyleSheet.create({ edit: { marginRight: -space.md } });
