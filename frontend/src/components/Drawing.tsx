import { Canvas } from '@shopify/react-native-skia';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ErrorBoundary } from './ErrorBoundary';

interface DrawingProps {
  width: number;
  height: number;
  /** The picture in words. Without it the picture is decoration. */
  label?: string;
  /** Skia elements. React's contexts do not reach them, so pass colours in. */
  children: ReactNode;
}

/** A Skia canvas. If the GPU refuses one, the rest of the screen still works. */
export function Drawing({ width, height, label, children }: DrawingProps): ReactElement {
  const meaning = label
    ? ({ accessible: true, role: 'img', 'aria-label': label } as const)
    : { 'aria-hidden': true };
  return (
    <View {...meaning} style={{ width, height }}>
      <ErrorBoundary fallback={() => null}>
        {width > 0 && height > 0 && <Canvas style={{ width, height }}>{children}</Canvas>}
      </ErrorBoundary>
    </View>
  );
}
