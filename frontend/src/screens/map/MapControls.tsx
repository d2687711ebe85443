import { MAX_ZOOM, MIN_ZOOM, type Camera } from '@pado/core/map/camera';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Stack';
import { useT } from '../../i18n/useT';
import { space } from '../../theme/sizes';
import type { MapCamera } from './canvas/useCamera';

const MIDDLE = { x: 0, y: 0 };

export function MapControls({ camera, home }: { camera: MapCamera; home: Camera }): ReactElement {
  const t = useT('map');
  return (
    <Row gap="xs" style={styles.controls}>
      <IconButton
        icon={Minus}
        label={t('zoomOut')}
        disabled={camera.anchor.zoom <= MIN_ZOOM}
        onPress={() => scheduleOnUI(camera.zoom, -1, MIDDLE)}
      />
      <IconButton
        icon={Plus}
        label={t('zoomIn')}
        disabled={camera.anchor.zoom >= MAX_ZOOM}
        onPress={() => scheduleOnUI(camera.zoom, 1, MIDDLE)}
      />
      <IconButton
        icon={Scan}
        label={t('recentre')}
        onPress={() => scheduleOnUI(camera.flyTo, home)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', top: space.sm, right: space.sm },
});
