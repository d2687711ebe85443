import type { ListedEntry } from '@pado/core/model/entry';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Heading } from '../../components/Text';
import { useT } from '../../i18n/useT';
import type { MapPlace } from '../../services/map/moodMap';
import { useEntriesById } from '../../store/useEntriesById';
import { useRouter } from '../routes';
import { EntryRow } from '../shared/EntryRow';

const LATEST_SHOWN = 3;

const idsOf = (entries: { id: string }[]): string[] => entries.map(({ id }) => id);

/** Call it outside the sheet, whose content cannot tell whether its screen is in front. */
export function useLatestEntries(place: MapPlace): UseQueryResult<ListedEntry[]> {
  return useEntriesById(idsOf(place.entries.slice(0, LATEST_SHOWN)));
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
      <Heading>{t('place.latest')}</Heading>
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
