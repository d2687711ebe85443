import type { ListedEntry } from '@pado/core/model/entry';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { listEntriesById } from '../../database/entries';
import { useT } from '../../i18n/useT';
import type { MapPlace } from '../../services/map/moodMap';
import { useLocalQuery } from '../../store/useLocalQuery';
import { useRouter } from '../routes';
import { EntryRow } from '../shared/EntryRow';

const LATEST_SHOWN = 3;

const idsOf = (entries: { id: string }[]): string[] => entries.map(({ id }) => id);

/** Call it outside the sheet, whose content cannot tell whether its screen is in front. */
export function useLatestEntries(place: MapPlace): UseQueryResult<ListedEntry[]> {
  const ids = idsOf(place.entries.slice(0, LATEST_SHOWN));
  return useLocalQuery({
    key: ['placeEntries', ids],
    topics: ['entry', 'versions'],
    read: ({ db }) => db.read((sql) => listEntriesById(sql, ids)),
  });
}

interface PlaceEntriesProps {
  place: MapPlace;
  name: string;
  latest: ListedEntry[];
}

export function PlaceEntries({ place, name, latest }: PlaceEntriesProps): ReactElement {
  const t = useT('map');
  const router = useRouter();
  const total = place.entries.length;
  return (
    <Card>
      <Text role="heading" variant="subheading">
        {t('place.latest')}
      </Text>
      {latest.map((entry) => (
        <EntryRow key={entry.id} entry={entry} showsDate />
      ))}
      {total > LATEST_SHOWN && (
        <Button
          compact
          look="soft"
          label={t('place.seeAll', { total })}
          onPress={() => router.navigate('EntryList', { title: name, of: idsOf(place.entries) })}
        />
      )}
    </Card>
  );
}
