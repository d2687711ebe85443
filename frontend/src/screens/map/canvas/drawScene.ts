import { offsetOf, worldSize, type Camera, type Size } from '@pado/core/map/camera';
import type { Point } from '@pado/core/map/projection';
import type { SkCanvas } from '@shopify/react-native-skia';
import type { Paints } from './brushes';
import type { Scene } from './scene';
import type { TileShapes } from './useGround';
import type { Words } from './words';

/** Borders are too rough to show against a town. */
const BORDERS_UNTIL_ZOOM = 9;
const HALO_OPACITY = 0.34;
const PIN_RIM = 2;

export interface Frame {
  /** Its origin is the middle of the view. */
  canvas: SkCanvas;
  camera: Camera;
  size: Size;
  paints: Paints;
}

function isInView({ size }: Frame, { x, y }: Point, reach: number): boolean {
  'worklet';
  return Math.abs(x) < size.width / 2 + reach && Math.abs(y) < size.height / 2 + reach;
}

function inEachTile(
  { canvas, camera }: Frame,
  tiles: TileShapes[],
  draw: (tile: TileShapes, scale: number) => void,
): void {
  'worklet';
  for (const tile of tiles) {
    const corner = offsetOf(tile.corner, camera);
    const scale = tile.unit * worldSize(camera.zoom);
    canvas.save();
    canvas.translate(corner.x, corner.y);
    canvas.scale(scale, scale);
    draw(tile, scale);
    canvas.restore();
  }
}

/** Tiles overlap at their edges, so all the land goes down before anything that lies on it. */
function drawGround(frame: Frame, tiles: TileShapes[]): void {
  'worklet';
  const { canvas, camera, paints } = frame;
  canvas.drawPaint(paints.sea);
  inEachTile(frame, tiles, (tile) => canvas.drawPath(tile.land, paints.land));
  inEachTile(frame, tiles, (tile, scale) => {
    canvas.drawPath(tile.lakes, paints.lake);
    for (const { course, width } of tile.rivers) {
      paints.river.setStrokeWidth(width);
      canvas.drawPath(course, paints.river);
    }
    paints.border.setStrokeWidth(1 / scale);
    if (camera.zoom < BORDERS_UNTIL_ZOOM) canvas.drawPath(tile.borders, paints.border);
  });
}

function drawGrid({ canvas, camera, size, paints }: Frame, { grid }: Scene): void {
  'worklet';
  const scale = worldSize(camera.zoom);
  for (const line of grid.xs) {
    const x = (line - camera.x) * scale;
    canvas.drawLine(x, -size.height / 2, x, size.height / 2, paints.grid);
  }
  for (const line of grid.ys) {
    const y = (line - camera.y) * scale;
    canvas.drawLine(-size.width / 2, y, size.width / 2, y, paints.grid);
  }
}

function drawHalos(frame: Frame, { halos }: Scene): void {
  'worklet';
  const { canvas, camera, paints } = frame;
  for (const halo of halos) {
    const centre = offsetOf(halo.at, camera);
    const radius = halo.radius * worldSize(camera.zoom);
    if (!isInView(frame, centre, radius)) continue;
    paints.mood.setColor(halo.colour);
    paints.mood.setAlphaf(HALO_OPACITY);
    paints.haloEdge.setColor(halo.colour);
    canvas.drawCircle(centre.x, centre.y, radius, paints.mood);
    canvas.drawCircle(centre.x, centre.y, radius, paints.haloEdge);
  }
}

function drawWords({ canvas, paints }: Frame, words: Words, middle: Point, isEdged: boolean): void {
  'worklet';
  const left = middle.x - words.size.width / 2;
  const baseline = middle.y + words.size.height * 0.36;
  if (isEdged) canvas.drawText(words.text, left, baseline, paints.textEdge, words.font);
  paints.text.setColor(words.colour);
  canvas.drawText(words.text, left, baseline, paints.text, words.font);
}

function drawCaptions(frame: Frame, { captions }: Scene): void {
  'worklet';
  for (const { at, shift, words } of captions) {
    const { x, y } = offsetOf(at, frame.camera);
    const middle = { x: x + shift.x, y: y + shift.y };
    if (isInView(frame, middle, words.size.width)) drawWords(frame, words, middle, true);
  }
}

/** All the discs, then all the counts, which the GPU takes as two batches. */
function drawMarkers(frame: Frame, { markers }: Scene): void {
  'worklet';
  const { canvas, camera, paints } = frame;
  const shown = markers
    .map((marker) => ({ marker, centre: offsetOf(marker.at, camera) }))
    .filter(({ marker, centre }) => isInView(frame, centre, marker.radius + marker.glow + PIN_RIM));
  for (const { marker, centre } of shown) {
    paints.mood.setColor(marker.colour);
    paints.mood.setAlphaf(HALO_OPACITY);
    if (marker.glow > 0)
      canvas.drawCircle(centre.x, centre.y, marker.radius + marker.glow, paints.mood);
    paints.mood.setAlphaf(1);
    canvas.drawCircle(centre.x, centre.y, marker.radius + PIN_RIM, paints.pinRim);
    canvas.drawCircle(centre.x, centre.y, marker.radius, paints.mood);
  }
  for (const { marker, centre } of shown) {
    if (marker.count) drawWords(frame, marker.count, centre, false);
  }
}

export function drawScene(frame: Frame, scene: Scene): void {
  'worklet';
  if (scene.tiles) drawGround(frame, scene.tiles);
  drawGrid(frame, scene);
  drawHalos(frame, scene);
  drawCaptions(frame, scene);
  drawMarkers(frame, scene);
}
