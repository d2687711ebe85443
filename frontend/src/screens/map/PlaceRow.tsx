import { addDays } from '@pado/core/time/localTime';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { PLACE_ICONS } from '../../components/moodIcons';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { WaveGlyph } from '../../components/wave/WaveGlyph';
import { useFormat, useLocale, useT } from '../../i18n/useT';
import { meanMoodOf, type MapPlace } from '../../services/map/moodMap';
import { useToday } from '../../store/useClock';
import { space } from '../../theme/sizes';
import { useTheme } from '../../theme/Theme';
import { placeName } from './mapWords';

export function PlaceRow({
  place,
  onPress,
}: {
  place: MapPlace;
  onPress: () => void;
}): ReactElement {
  const format = useFormat();
  const today = useToday();
  const { isTextLarge } = useTheme();
  const checkIns = useT('common')('checkIns', { count: place.entries.length });
  const lastVisit = place.entries[0]?.localDate ?? today;
  const date = format.date(lastVisit, lastVisit > addDays(today, -365) ? 'day' : 'year');
  return (
    <ListRow
      icon={place.isRough ? CircleDashed : PLACE_ICONS[place.category]}
      label={placeName(useLocale(), place)}
      detail={`${checkIns} · ${date}`}
      onPress={onPress}
      trailing={
        <Row>
          <Text weight="semibold">{format.signed(place.meanPleasure)}</Text>
          {!isTextLarge && <WaveGlyph mood={meanMoodOf(place)} size={space.section} />}
        </Row>
      }
    />
  );
}
