import { fitCamera, type Camera, type Size } from '@pado/core/map/camera';
import { project, type Box, type Point } from '@pado/core/map/projection';
import { useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnUI } from 'react-native-worklets';
import { Drawing } from '../../components/Drawing';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useHaptics } from '../../components/useHaptics';
import { useT } from '../../i18n/useT';
import { hitTest } from '../../services/map/hitTest';
import type { MapPlace, MoodMap } from '../../services/map/moodMap';
import { space } from '../../theme/sizes';
import { useTheme } from '../../theme/Theme';
import { makePaints } from './canvas/brushes';
import { ScenePicture } from './canvas/ScenePicture';
import { useCamera } from './canvas/useCamera';
import { useMapGestures } from './canvas/useMapGestures';
import { useScene } from './canvas/useScene';
import { MapControls } from './MapControls';
import { ScaleBar } from './ScaleBar';

/** Keeps the outermost pins and their names clear of the edges, the buttons and the scale bar. */
const MARGIN = { x: 60, y: 76 };
const BUTTONS = { width: 148, height: 52 };
const SMALL_PRINT_HEIGHT = 32;

function coveredIn({ width, height }: Size): Box[] {
  const [right, bottom] = [width / 2, height / 2];
  return [
    { left: right - BUTTONS.width, right, top: -bottom, bottom: BUTTONS.height - bottom },
    { left: -right, right, top: bottom - SMALL_PRINT_HEIGHT, bottom },
  ];
}

interface MapViewProps {
  moodMap: MoodMap;
  size: Size;
  /** The map flies to each new one. */
  destination: Camera | null;
  onOpen: (place: MapPlace) => void;
}

export function MapView({ moodMap, size, destination, onOpen }: MapViewProps): ReactElement {
  const t = useT('map');
  const common = useT('common');
  const checkIns = common('checkIns', { count: moodMap.entryCount });
  const theme = useTheme();
  const play = useHaptics();
  const paints = useMemo(() => makePaints(theme), [theme]);
  const covered = useMemo(() => coveredIn(size), [size]);
  const home = useMemo(
    () =>
      fitCamera(
        moodMap.places.map(({ centre }) => project(centre)),
        size,
        MARGIN,
      ),
    [moodMap, size],
  );
  const camera = useCamera(home);
  const { scene, retry } = useScene(moodMap, camera.anchor, size);

  const gesture = useMapGestures(camera, size, (offset: Point, seenFrom: Camera) => {
    const hit = hitTest(moodMap, seenFrom, offset);
    if (!hit) return;
    play('tick');
    if ('place' in hit) onOpen(hit.place);
    else scheduleOnUI(camera.flyTo, hit.closer);
  });
  useEffect(() => {
    if (destination) scheduleOnUI(camera.flyTo, destination);
  }, [camera.flyTo, destination]);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Drawing {...size} label={t('described', { checkIns, count: moodMap.places.length })}>
            {scene && (
              <ScenePicture
                scene={scene}
                camera={camera.live}
                size={size}
                covered={covered}
                paints={paints}
              />
            )}
          </Drawing>
        </View>
      </GestureDetector>
      <MapControls camera={camera} home={home} />
      <Row spread style={[styles.foot, styles.smallPrint]}>
        <ScaleBar camera={camera} />
        <Text variant="micro" tone="muted" maxScale="fixed">
          {t('credit')}
        </Text>
      </Row>
      {retry && (
        <View style={styles.foot}>
          <Notice isError text={t('unreadable')} onRetry={retry} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  foot: { position: 'absolute', left: space.md, right: space.md, bottom: space.md },
  smallPrint: { alignItems: 'flex-end', pointerEvents: 'none' },
});
