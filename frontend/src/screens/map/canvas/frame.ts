import type { Camera, Size } from '@pado/core/map/camera';
import type { Box, Point } from '@pado/core/map/projection';
import type { SkCanvas } from '@shopify/react-native-skia';
import type { Paints } from './brushes';

export interface Frame {
  /** Its origin is the middle of the view. */
  canvas: SkCanvas;
  camera: Camera;
  size: Size;
  /** Where buttons and small print lie over the map. */
  covered: Box[];
  paints: Paints;
}

export function isInView({ size }: Frame, { x, y }: Point, reach: number): boolean {
  'worklet';
  return Math.abs(x) < size.width / 2 + reach && Math.abs(y) < size.height / 2 + reach;
}
