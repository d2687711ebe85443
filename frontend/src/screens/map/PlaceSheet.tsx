import type { ReactElement } from 'react';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Sheet, type SheetProps } from '../../components/Sheet';
import { Column, Row } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
import { WaveGlyph } from '../../components/wave/WaveGlyph';
import { pleasureName } from '../../i18n/moodWords';
import { useFormat, useLocale, useT } from '../../i18n/useT';
import { meanMoodOf, type MapPlace, type MoodMap } from '../../services/map/moodMap';
import { standingOf } from '../../services/map/standing';
import { wayFromHome } from '../../services/map/wayFromHome';
import { useTheme } from '../../theme/Theme';
import { placeName } from './mapWords';
import { PlaceEntries, useLatestEntries } from './PlaceEntries';
import { PlaceFacts } from './PlaceFacts';

const WAVE_SIZE = 72;

interface PlaceSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  place: MapPlace;
  moodMap: MoodMap;
}

export function PlaceSheet({ place, moodMap, ...sheet }: PlaceSheetProps): ReactElement {
  const t = useT('map');
  const locale = useLocale();
  const { isTextLarge } = useTheme();
  const value = useFormat().signed(place.meanPleasure);
  const standing = standingOf(place, moodMap);
  const name = placeName(locale, place);
  const latest = useLatestEntries(place);
  return (
    <Sheet {...sheet} title={name}>
      <Row gap="lg">
        {!isTextLarge && <WaveGlyph mood={meanMoodOf(place)} size={WAVE_SIZE} />}
        <Column grow>
          <Text variant="figure">{pleasureName(locale, place.meanPleasure)}</Text>
          <Text weight="medium">{t('place.mean', { value })}</Text>
          {standing && <Caption>{t(`place.${standing}`)}</Caption>}
        </Column>
      </Row>
      {place.isRough ? (
        <Notice text={t('place.roughNote')} />
      ) : (
        <PlaceFacts place={place} way={wayFromHome(place, moodMap)} />
      )}
      <Loaded query={latest}>
        {(entries) => <PlaceEntries place={place} name={name} latest={entries} />}
      </Loaded>
    </Sheet>
  );
}
