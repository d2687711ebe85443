import { offsetOf, worldSize } from '@pado/core/map/camera';
import { boxAround, gapBetween } from '@pado/core/map/labels';
import type { Point } from '@pado/core/map/projection';
import type { SkPaint } from '@shopify/react-native-skia';
import { drawGrid, drawGround } from './drawGround';
import { isInView, type Frame } from './frame';
import type { Scene } from './scene';
import type { Words } from './words';

const HALO_OPACITY = 0.34;
const PIN_RIM = 2;
const FADE_DISTANCE = 4;
/** How far below the middle of a line its baseline is, as a share of the font's size. */
const BASELINE = 0.36;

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

function drawWords(
  { canvas }: Frame,
  { text, font, size }: Words,
  middle: Point,
  paint: SkPaint,
): void {
  'worklet';
  canvas.drawText(text, middle.x - size.width / 2, middle.y + size.height * BASELINE, paint, font);
}

/** A caption fades as it nears anything that lies over the map. */
function drawCaptions(frame: Frame, { captions }: Scene): void {
  'worklet';
  const { camera, covered, paints } = frame;
  for (const { at, shift, words } of captions) {
    const { x, y } = offsetOf(at, camera);
    const middle = { x: x + shift.x, y: y + shift.y };
    if (!isInView(frame, middle, words.size.width / 2)) continue;
    const box = boxAround(middle, words.size);
    const opacity = Math.min(1, ...covered.map((cover) => gapBetween(box, cover) / FADE_DISTANCE));
    if (opacity <= 0) continue;
    paints.text.setColor(words.colour);
    for (const paint of [paints.textEdge, paints.text]) {
      paint.setAlphaf(opacity);
      drawWords(frame, words, middle, paint);
    }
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
    if (!marker.count) continue;
    paints.text.setColor(marker.count.colour);
    drawWords(frame, marker.count, centre, paints.text);
  }
}

export function drawScene(frame: Frame, scene: Scene): void {
  'worklet';
  if (scene.tiles) drawGround(frame, scene.tiles);
  drawGrid(frame, scene.grid);
  drawHalos(frame, scene);
  drawCaptions(frame, scene);
  drawMarkers(frame, scene);
}
