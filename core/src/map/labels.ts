import type { Size } from './camera';
import type { Box, Point } from './projection';

export function boxAround({ x, y }: Point, { width, height }: Size): Box {
  'worklet';
  return { left: x - width / 2, right: x + width / 2, top: y - height / 2, bottom: y + height / 2 };
}

/** The space between two boxes, which is negative when they overlap. */
export function gapBetween(a: Box, b: Box): number {
  'worklet';
  return Math.max(a.left - b.right, b.left - a.right, a.top - b.bottom, b.top - a.bottom);
}

export interface Label {
  /** What it names, on screen. */
  spot: Point;
  size: Size;
  /** How far from there its middle may go, best first. */
  shifts: readonly Point[];
}

/** Gives each label, most important first, its best free spot. A label with none is left out. */
export function placeLabels<Wanted extends Label>(
  labels: readonly Wanted[],
  obstacles: readonly Box[],
): (Wanted & { shift: Point })[] {
  const taken = [...obstacles];
  return labels.flatMap((label) => {
    for (const shift of label.shifts) {
      const box = boxAround({ x: label.spot.x + shift.x, y: label.spot.y + shift.y }, label.size);
      if (taken.some((other) => gapBetween(box, other) < 0)) continue;
      taken.push(box);
      return [{ ...label, shift }];
    }
    return [];
  });
}
