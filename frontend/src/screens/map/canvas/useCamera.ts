import { anchorOf, cameraBetween, zoomBy, type Camera } from '@pado/core/map/camera';
import type { Point } from '@pado/core/map/projection';
import { useCallback, useEffect, useState } from 'react';
import {
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

const FLIGHT = { duration: 420, easing: Easing.out(Easing.cubic) };

/** Its functions are worklets. */
export interface MapCamera {
  /** Changes every frame, on the UI thread. */
  live: SharedValue<Camera>;
  /** Changes now and then, and renders. */
  anchor: Camera;
  jumpTo: (camera: Camera) => void;
  flyTo: (camera: Camera) => void;
  /** Adds to a flight under way, so that quick presses all count. */
  zoom: (steps: number, focus: Point) => void;
}

/** A camera that starts at `home`, and goes back there whenever `home` moves. */
export function useCamera(home: Camera): MapCamera {
  const live = useSharedValue(home);
  const flight = useSharedValue<{ from: Camera; to: Camera } | null>(null);
  const progress = useSharedValue(0);
  const [anchor, setAnchor] = useState(() => anchorOf(home));

  useAnimatedReaction(
    () => {
      const route = flight.get();
      return route && cameraBetween(route.from, route.to, progress.get());
    },
    (flown) => {
      if (flown) live.set(flown);
    },
  );
  useAnimatedReaction(
    () => anchorOf(live.get()),
    (next, last) => {
      const hasMoved = last && (next.x !== last.x || next.y !== last.y || next.zoom !== last.zoom);
      if (hasMoved) scheduleOnRN(setAnchor, next);
    },
  );

  const flyTo = useCallback(
    (to: Camera) => {
      'worklet';
      flight.set({ from: live.get(), to });
      progress.set(0);
      progress.set(withTiming(1, FLIGHT));
    },
    [flight, live, progress],
  );

  const { x, y, zoom } = home;
  useEffect(() => {
    const now = live.get();
    if (now.x !== x || now.y !== y || now.zoom !== zoom) scheduleOnUI(flyTo, { x, y, zoom });
  }, [flyTo, live, x, y, zoom]);

  return {
    live,
    anchor,
    flyTo,
    jumpTo: (camera) => {
      'worklet';
      flight.set(null);
      live.set(camera);
    },
    zoom: (steps, focus) => {
      'worklet';
      flyTo(zoomBy(flight.get()?.to ?? live.get(), steps, focus));
    },
  };
}
