import { sort } from 'd3-array';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { useT } from '../../i18n/useT';
import type { MapPlace } from '../../services/map/moodMap';
import { isRegular } from '../../services/map/standing';
import { PlaceRow } from './PlaceRow';

const PAGE = 12;

interface PlaceListProps {
  places: MapPlace[];
  onOpen: (place: MapPlace) => void;
}

function Ranking({ label, places, onOpen }: PlaceListProps & { label: string }): ReactElement {
  const t = useT('map');
  const [shown, setShown] = useState(PAGE);
  const ranked = sort(places, ({ meanPleasure }) => -meanPleasure).slice(0, shown);
  return (
    <>
      <ListGroup label={label}>
        {ranked.map((place) => (
          <PlaceRow key={place.id} place={place} onPress={() => onOpen(place)} />
        ))}
      </ListGroup>
      {places.length > shown && (
        <Button compact look="soft" label={t('list.more')} onPress={() => setShown(2 * shown)} />
      )}
    </>
  );
}

/** In a long list one-off visits would fill both ends, so there they are ranked apart. */
export function PlaceList({ places, onOpen }: PlaceListProps): ReactElement {
  const t = useT('map');
  const isSplit = places.length > PAGE && places.some(isRegular);
  const occasional = isSplit ? places.filter((place) => !isRegular(place)) : [];
  return (
    <>
      <Ranking
        label={t('list.title')}
        places={isSplit ? places.filter(isRegular) : places}
        onOpen={onOpen}
      />
      {occasional.length > 0 && (
        <Ranking label={t('list.occasional')} places={occasional} onOpen={onOpen} />
      )}
    </>
  );
}
