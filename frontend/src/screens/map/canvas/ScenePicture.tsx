import type { Camera } from '@pado/core/map/camera';
import { Picture, Skia } from '@shopify/react-native-skia';
import { useState, type ReactElement } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { drawScene } from './drawScene';
import type { Frame } from './frame';
import type { Scene } from './scene';

interface ScenePictureProps extends Pick<Frame, 'size' | 'covered' | 'paints'> {
  scene: Scene;
  camera: SharedValue<Camera>;
}

/** Redraws on the UI thread whenever the camera moves, with no render. */
export function ScenePicture({
  scene,
  camera,
  size,
  covered,
  paints,
}: ScenePictureProps): ReactElement {
  const [recorder] = useState(() => Skia.PictureRecorder());
  const picture = useDerivedValue(() => {
    const canvas = recorder.beginRecording({ x: 0, y: 0, width: size.width, height: size.height });
    canvas.translate(size.width / 2, size.height / 2);
    drawScene({ canvas, camera: camera.get(), size, covered, paints }, scene);
    return recorder.finishRecordingAsPicture();
  });
  return <Picture picture={picture} />;
}
