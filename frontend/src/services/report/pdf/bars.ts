import type { Context } from './Section';
import { BODY, pleasureFill, PRINT } from './style';

export const ROW_HEIGHT = 15;

export interface Side {
  left: number;
  right: number;
}
export const LEFT_HALF: Side = { left: BODY.left, right: BODY.left + 243 };
export const RIGHT_HALF: Side = { left: BODY.right - 243, right: BODY.right };

export interface Bar {
  name: string;
  count: number;
  /** Mean Pleasure. */
  mean: number;
}

/** A titled list of bars that run left or right from a Pleasure of zero. Returns where it ended. */
export function drawBars(
  context: Context,
  title: string,
  bars: Bar[],
  side: Side,
  top: number,
): number {
  const { paper, t, format } = context;
  const { left, right } = side;
  const track = { left: left + 68, right: right - 66 };
  const zero = (track.left + track.right) / 2;
  const first = paper.heading(title, t('barsRemark'), top, left, right);

  bars.forEach(({ name, count, mean }, index) => {
    const y = first + 3 + index * ROW_HEIGHT;
    const length = Math.max(1, Math.abs(mean) * (track.right - zero));
    const fill = pleasureFill(Math.sign(mean) * 0.5 + mean / 2);
    paper.text(name, left, y, 'body', { width: 64 });
    paper.box(track.left, y - 3.5, track.right - track.left, 7, { fill: PRINT.background });
    paper.box(mean < 0 ? zero - length : zero, y - 3.5, length, 7, { fill }, 1.5);
    paper.path(`M${zero} ${y - 5}v10`, { stroke: PRINT.muted });
    paper.text(format.signed(mean), right - 32, y, 'strong', { align: 'right' });
    paper.text(format.number(count), right, y, 'caption', { align: 'right' });
  });
  return first + bars.length * ROW_HEIGHT - 6;
}
