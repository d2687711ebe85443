import { panBy, zoomBy, type Camera, type Size } from '@pado/core/map/camera';
import type { Point } from '@pado/core/map/projection';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { MapCamera } from './useCamera';

const TAP_SLOP = 8;
/** A flick carries on as far as its speed would go in this time. */
const GLIDE_SECONDS = 0.14;

/** Drag, flick, pinch and double tap. `onTap` gets an offset from the middle of the view. */
export function useMapGestures(
  { live, jumpTo, flyTo, zoom }: MapCamera,
  { width, height }: Size,
  onTap: (offset: Point, camera: Camera) => void,
): ComposedGesture {
  const glide = useReducedMotion() ? 0 : GLIDE_SECONDS;
  const fromMiddle = (x: number, y: number): Point => {
    'worklet';
    return { x: x - width / 2, y: y - height / 2 };
  };

  const pan = usePanGesture({
    minDistance: TAP_SLOP,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      jumpTo(panBy(live.get(), changeX, changeY));
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      'worklet';
      flyTo(panBy(live.get(), velocityX * glide, velocityY * glide));
    },
  });
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      jumpTo(zoomBy(live.get(), Math.log2(scaleChange), fromMiddle(focalX, focalY)));
    },
  });
  const tap = useTapGesture({
    maxDistance: TAP_SLOP,
    onActivate: ({ x, y }) => {
      'worklet';
      scheduleOnRN(onTap, fromMiddle(x, y), live.get());
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 4 * TAP_SLOP,
    onActivate: ({ x, y }) => {
      'worklet';
      zoom(1, fromMiddle(x, y));
    },
  });
  return useCompetingGestures(
    useSimultaneousGestures(pan, pinch),
    useSimultaneousGestures(tap, doubleTap),
  );
}
