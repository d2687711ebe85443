import { PLACE_CATEGORIES, type PlaceCategory } from '@pado/core/model/place';
import Compass from 'lucide-react-native/icons/compass';
import { useState, type ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PLACE_ICONS } from '../../components/moodIcons';
import { Row } from '../../components/Stack';
import { useLocale, useT } from '../../i18n/useT';
import { namePlace, type MapPlace } from '../../services/map/moodMap';
import type { Way } from '../../services/map/wayFromHome';
import { useAction } from '../shared/useAction';
import { wayText } from './mapWords';

export function PlaceFacts({ place, way }: { place: MapPlace; way: Way | null }): ReactElement {
  const locale = useLocale();
  return (
    <ListGroup>
      {way && <ListRow icon={Compass} label={wayText(locale, way)} />}
      <CategoryRow place={place} />
    </ListGroup>
  );
}

function CategoryRow({ place }: { place: MapPlace }): ReactElement {
  const t = useT('map');
  const mood = useT('mood');
  const [isChoosing, setIsChoosing] = useState(false);
  const choose = useAction(async (session, category: PlaceCategory) => {
    await namePlace(session, place, category);
    setIsChoosing(false);
  });
  return (
    <ListRow
      icon={PLACE_ICONS[place.category]}
      label={t('place.category')}
      value={mood(`place.${place.category}`)}
      detail={place.namedPlaceId === null ? t('place.suggested') : undefined}
      isExpanded={isChoosing}
      onPress={() => setIsChoosing(!isChoosing)}
    >
      {isChoosing && (
        <Row wrap role="radiogroup" aria-label={t('place.category')}>
          {PLACE_CATEGORIES.map((category) => (
            <Chip
              key={category}
              exclusive
              icon={PLACE_ICONS[category]}
              label={mood(`place.${category}`)}
              selected={category === place.category}
              onPress={() => choose.mutate(category)}
            />
          ))}
        </Row>
      )}
    </ListRow>
  );
}
