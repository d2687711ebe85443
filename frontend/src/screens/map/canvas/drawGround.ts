import { offsetOf, worldSize } from '@pado/core/map/camera';
import type { Grid } from '@pado/core/map/scale';
import type { Frame } from './frame';
import type { TileShapes } from './useGround';

/** Borders are too rough to show against a town. */
const BORDERS_UNTIL_ZOOM = 9;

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
export function drawGround(frame: Frame, tiles: TileShapes[]): void {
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

export function drawGrid({ canvas, camera, size, paints }: Frame, grid: Grid): void {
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
