import { extent } from 'd3-array';
import { clamp } from '../numbers';
import type { Box, Point } from './projection';

/** The point of the world at the middle of the view. Each step of zoom doubles the scale. */
export interface Camera extends Point {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

/** From the whole world on the smallest phone to one place filling the view. */
export const MIN_ZOOM = -1;
export const MAX_ZOOM = 16;
/** A lone place opens with its halo whole and some ground around it. */
export const PLACE_ZOOM = 14;

/** The width of the world on screen. */
export function worldSize(zoom: number): number {
  'worklet';
  return 512 * 2 ** zoom;
}

/** Where a point of the world is on screen, measured from the middle of the view. */
export function offsetOf(point: Point, camera: Camera): Point {
  'worklet';
  const scale = worldSize(camera.zoom);
  return { x: (point.x - camera.x) * scale, y: (point.y - camera.y) * scale };
}

/** Drags the ground by a distance on screen. The middle of the view never leaves the world. */
export function panBy(camera: Camera, dx: number, dy: number): Camera {
  'worklet';
  const scale = worldSize(camera.zoom);
  return {
    x: clamp(camera.x - dx / scale, 0, 1),
    y: clamp(camera.y - dy / scale, 0, 1),
    zoom: camera.zoom,
  };
}

/** Zooms while the ground under `focus`, an offset from the middle of the view, stays put. */
export function zoomBy(camera: Camera, steps: number, focus: Point): Camera {
  'worklet';
  const zoom = clamp(camera.zoom + steps, MIN_ZOOM, MAX_ZOOM);
  const drift = 1 - 2 ** (zoom - camera.zoom);
  return panBy({ x: camera.x, y: camera.y, zoom }, focus.x * drift, focus.y * drift);
}

/** A moment of a flight, from 0 to 1. A target that starts in view never swings out of it. */
export function cameraBetween(from: Camera, to: Camera, progress: number): Camera {
  'worklet';
  const steps = to.zoom - from.zoom;
  const travelled =
    Math.abs(steps) < 1e-6 ? progress : (1 - 2 ** (-steps * progress)) / (1 - 2 ** -steps);
  return {
    x: from.x + (to.x - from.x) * travelled,
    y: from.y + (to.y - from.y) * travelled,
    zoom: to.zoom - steps * (1 - progress),
  };
}

/** The part of the world in view. It may reach past the world's edges. */
export function boundsOf(camera: Camera, { width, height }: Size): Box {
  const scale = worldSize(camera.zoom);
  return {
    left: camera.x - width / 2 / scale,
    right: camera.x + width / 2 / scale,
    top: camera.y - height / 2 / scale,
    bottom: camera.y + height / 2 / scale,
  };
}

/** The closest view that keeps every point `margin` inside its edges. No points give the world. */
export function fitCamera(points: readonly Point[], size: Size, margin: Point): Camera {
  const [left = 0, right = 1] = extent(points, (point) => point.x);
  const [top = 0, bottom = 1] = extent(points, (point) => point.y);
  const scale = Math.min(
    Math.max(1, size.width - 2 * margin.x) / (right - left),
    Math.max(1, size.height - 2 * margin.y) / (bottom - top),
  );
  return {
    x: (left + right) / 2,
    y: (top + bottom) / 2,
    zoom: clamp(Math.log2(scale / worldSize(0)), MIN_ZOOM, PLACE_ZOOM),
  };
}

/** The distance on screen between one anchor and the next. */
export const ANCHOR_STEP = 256;

/**
 * The camera, rounded. What is in view is worked out for the anchor, so most frames need no new
 * work. Zoom rounds down, so things that were laid out apart can only move further apart.
 */
export function anchorOf(camera: Camera): Camera {
  'worklet';
  const zoom = Math.floor(camera.zoom * 4) / 4;
  const step = ANCHOR_STEP / worldSize(zoom);
  return { x: Math.round(camera.x / step) * step, y: Math.round(camera.y / step) * step, zoom };
}
