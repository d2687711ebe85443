import { LinearGradient, Rect, vec } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import type { Colours } from '../theme/colours';
import type { Size } from './useMeasured';

/** Pleasure-Arousal space inside a `Drawing`: the ramp from side to side, paler where it is still. */
export function PadGround({ width, height, colours }: Size & { colours: Colours }): ReactElement {
  const veil = [`${colours.background}52`, `${colours.background}BD`];
  return (
    <>
      <Rect width={width} height={height}>
        <LinearGradient start={vec(0, 0)} end={vec(width, 0)} colors={[...colours.pleasure]} />
      </Rect>
      <Rect width={width} height={height}>
        <LinearGradient start={vec(0, 0)} end={vec(0, height)} colors={veil} />
      </Rect>
    </>
  );
}
