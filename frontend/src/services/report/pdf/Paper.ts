import { colorString, LineCapStyle, type PDFPage } from '@cantoo/pdf-lib';
import { BODY, PAGE, PRINT, TYPE } from './style';
import type { Typeface } from './typeface';
import { wrapText } from './wrapText';

const LEADING = 1.4;
export const HEADING_HEIGHT = 26;

export type Typefaces = Record<'regular' | 'semibold', Typeface>;
type Variant = keyof typeof TYPE;

interface TextOptions {
  align?: keyof typeof ANCHORS;
  colour?: string;
  width?: number;
  maxLines?: number;
}

interface PathOptions {
  fill?: string;
  stroke?: string;
  thickness?: number;
  opacity?: number;
}

const ANCHORS = { left: 0, centre: 0.5, right: 1 };

const colourOf = (css: string | undefined) => (css ? colorString(css).rgb : undefined);

/** One page, drawn on from its top left. Text is placed by the middle of its first line. */
export class Paper {
  readonly #page: PDFPage;
  readonly #typefaces: Typefaces;

  constructor(page: PDFPage, typefaces: Typefaces) {
    this.#page = page;
    this.#typefaces = typefaces;
  }

  /** Returns the height that the text took. */
  text(text: string, x: number, y: number, variant: Variant, options: TextOptions = {}): number {
    const { size, weight } = TYPE[variant];
    const { align = 'left', colour = TYPE[variant].colour, width = BODY.width } = options;
    const { font, widthOf, printable } = this.#typefaces[weight];
    const fits = (line: string): boolean => widthOf(line, size) <= width;
    const lines = wrapText(printable(text), fits, options.maxLines ?? 1);
    lines.forEach((line, index) => {
      this.#page.drawText(line, {
        x: x - widthOf(line, size) * ANCHORS[align],
        y: PAGE.height - y - size * (0.35 + index * LEADING),
        size,
        font,
        color: colourOf(colour),
      });
    });
    return lines.length * size * LEADING;
  }

  /** `outline` is an SVG path. */
  path(outline: string, { fill, stroke, thickness = 0.5, opacity }: PathOptions): void {
    this.#page.drawSvgPath(outline, {
      x: 0,
      y: PAGE.height,
      color: colourOf(fill),
      borderColor: colourOf(stroke),
      borderWidth: stroke ? thickness : 0,
      borderLineCap: LineCapStyle.Round,
      opacity,
    });
  }

  box(x: number, y: number, width: number, height: number, look: PathOptions, radius = 2.5): void {
    const r = Math.min(radius, width / 2, height / 2);
    const corner = (dx: number, dy: number): string => `a${r} ${r} 0 0 1 ${dx * r} ${dy * r}`;
    const [across, down] = [width - 2 * r, height - 2 * r];
    const top = `M${x + r} ${y}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}`;
    this.path(`${top}h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}Z`, look);
  }

  dot(x: number, y: number, radius: number, look: PathOptions): void {
    this.box(x - radius, y - radius, 2 * radius, 2 * radius, look, radius);
  }

  rule(y: number, left = BODY.left, right = BODY.right): void {
    this.path(`M${left} ${y}H${right}`, { stroke: PRINT.hairline });
  }

  /** A section's title with a remark at its right. Returns where the section's content starts. */
  heading(
    title: string,
    remark: string,
    top: number,
    left = BODY.left,
    right = BODY.right,
  ): number {
    this.text(title, left, top + 6, 'heading');
    this.text(remark, right, top + 7, 'caption', { align: 'right' });
    this.rule(top + 17, left, right);
    return top + HEADING_HEIGHT;
  }
}
