import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactElement } from 'react';
import { TabHeader } from '../../components/Header';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { useT } from '../../i18n/useT';
import { LATEST_ENTRIES, readMoodMap, type Reach } from '../../services/map/moodMap';
import { useLocalQuery } from '../../store/useLocalQuery';
import { useLockedCounts } from '../../store/useSync';
import type { TabRoutes } from '../routes';
import { LocationNotice, LocationPrompt } from './LocationPrompt';
import { LockedPlaces } from './LockedPlaces';
import { Places } from './Places';

const REACHES: Reach[] = ['latest', 'all'];

function NoPlaces({ locked }: { locked: number }): ReactElement {
  if (locked === 0) return <LocationPrompt />;
  return (
    <>
      <LockedPlaces isAll count={locked} />
      <LocationNotice />
    </>
  );
}

export function MapScreen({ route }: BottomTabScreenProps<TabRoutes, 'Map'>): ReactElement {
  const t = useT('map');
  const title = useT('common')('tabs.Map');
  const locked = useLockedCounts()?.places ?? 0;
  const [reach, setReach] = useState<Reach>('latest');
  const query = useLocalQuery({
    key: ['moodMap', reach],
    topics: ['entry', 'place'],
    read: (session) => readMoodMap(session, reach),
    keepsPrevious: true,
  });
  const reaches = REACHES.map((value) => ({
    value,
    label: t(`reach.${value}`, { limit: LATEST_ENTRIES }),
  }));

  return (
    <Screen isTab isFixed={Boolean(query.data?.entryCount)} header={<TabHeader title={title} />}>
      <Loaded query={query}>
        {(moodMap) =>
          moodMap.entryCount === 0 ? (
            <NoPlaces locked={locked} />
          ) : (
            <Places moodMap={moodMap} focus={route.params?.focus} isStale={query.isPlaceholderData}>
              {moodMap.hasOlder && (
                <Segments
                  label={t('reach.label')}
                  options={reaches}
                  value={reach}
                  onChange={setReach}
                />
              )}
              <LocationNotice />
              {locked > 0 && <LockedPlaces count={locked} />}
            </Places>
          )
        }
      </Loaded>
    </Screen>
  );
}
