import { PLACE_ZOOM, type Camera } from '@pado/core/map/camera';
import { project } from '@pado/core/map/projection';
import type { Coordinates } from '@pado/core/model/place';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Loading } from '../../components/Loading';
import { PleasureLegend } from '../../components/PleasureLegend';
import { useMeasured } from '../../components/useMeasured';
import { placeAt } from '../../services/map/hitTest';
import { findAgain, type MapPlace, type MoodMap } from '../../services/map/moodMap';
import { MAP_COLOURS } from '../../theme/mapColours';
import { radius, space } from '../../theme/sizes';
import { themedStyles } from '../../theme/themedStyles';
import { MapView } from './MapView';
import { PlaceList } from './PlaceList';
import { PlaceSheet } from './PlaceSheet';

interface PlacesProps {
  moodMap: MoodMap;
  /** A position that another screen asked to show. */
  focus: Coordinates | undefined;
  /** Other entries have been asked for, and are being read. */
  isStale: boolean;
  /** Goes between the map and the list. */
  children: ReactNode;
}

/** The map stays put while the list scrolls under it, so a drag never means two things. */
export function Places({ moodMap, focus, isStale, children }: PlacesProps): ReactElement {
  const styles = useStyles();
  const [size, measure] = useMeasured();
  const [destination, setDestination] = useState<Camera | null>(null);
  const [chosen, setChosen] = useState<{ place: MapPlace; isOpen: boolean } | null>(null);
  const current = chosen && findAgain(moodMap, chosen.place);

  const open = (place: MapPlace): void => setChosen({ place, isOpen: true });
  function goTo(place: MapPlace): void {
    setDestination({ ...project(place.centre), zoom: PLACE_ZOOM });
    open(place);
  }

  const show = useEffectEvent((position: Coordinates) => {
    const place = placeAt(moodMap.places, position);
    if (place) goTo(place);
  });
  useEffect(() => {
    if (focus) show(focus);
  }, [focus]);

  return (
    <>
      <View style={styles.map} onLayout={measure}>
        {size.width > 0 && (
          <MapView moodMap={moodMap} size={size} destination={destination} onOpen={open} />
        )}
        <View style={styles.edge} />
      </View>
      <ScrollView style={styles.below} contentContainerStyle={styles.list}>
        <PleasureLegend />
        {children}
        {isStale ? <Loading /> : <PlaceList places={moodMap.places} onOpen={goTo} />}
      </ScrollView>
      {current && (
        <PlaceSheet
          place={current}
          moodMap={moodMap}
          isOpen={chosen.isOpen}
          onClose={() => setChosen({ place: current, isOpen: false })}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(({ scheme, colours, gutter }) => ({
  map: {
    flex: 1.3,
    overflow: 'hidden',
    marginTop: space.sm,
    marginHorizontal: gutter,
    borderRadius: radius.sheet,
    backgroundColor: MAP_COLOURS[scheme].land,
  },
  // Drawn over the map, so that the canvas keeps the measured size.
  edge: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colours.hairline,
  },
  below: { flex: 1, marginTop: space.sm },
  list: { gap: space.sm, paddingHorizontal: gutter, paddingBottom: space.section },
}));
