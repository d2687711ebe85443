import loadCanvasKit, { type Path } from 'canvaskit-wasm';
import {
  BACK_WAVE_OPACITY,
  RESTING_MOOD,
  SKY_OPACITY,
  WAVE_BOX,
  wavePath,
} from '../../../frontend/src/components/wave/waveShape';

/** Pado's mark in the middle of a square. */
export interface Picture {
  side: number;
  diameter: number;
  colour: string;
  /** Transparent if left out. */
  ground?: string;
}

/** What to write, by path from the project's folder. */
export type Files = Record<string, string | Uint8Array>;

/** In points, as on the lock screen. */
export const LAUNCH_DIAMETER = 112;

const LAYERS = [
  { shape: `M0 0H${WAVE_BOX}V${WAVE_BOX}H0Z`, opacity: SKY_OPACITY },
  { shape: wavePath(RESTING_MOOD, 'back', 0), opacity: BACK_WAVE_OPACITY },
  { shape: wavePath(RESTING_MOOD, 'front', 0), opacity: 1 },
];

const skia = await loadCanvasKit();

function made<Value>(value: Value | null): Value {
  if (value === null) throw new Error('Skia could not draw the mark.');
  return value;
}

/** Four cubic arcs: true ones would be written out as hundreds of small curves. */
function rim(): string {
  const [middle, far] = [WAVE_BOX / 2, WAVE_BOX];
  const [before, after] = [-1, 1].map((side) => middle * (1 + (side * 4 * (Math.SQRT2 - 1)) / 3));
  return (
    `M${middle} 0C${after} 0 ${far} ${before} ${far} ${middle}S${after} ${far} ${middle} ${far}` +
    `S0 ${after} 0 ${middle}S${before} 0 ${middle} 0Z`
  );
}

/** Layers are cut to the circle, not clipped, because Android leaves a clipped edge jagged. */
function withinRim(shape: string): Path {
  const pathOf = (svg: string): Path => made(skia.Path.MakeFromSVGString(svg));
  return made(skia.Path.MakeFromOp(pathOf(shape), pathOf(rim()), skia.PathOp.Intersect));
}

export function png({ side, diameter, colour, ground }: Picture): Uint8Array {
  const canvas = made(skia.MakeSurface(side, side)).getCanvas();
  canvas.clear(ground ? skia.parseColorString(ground) : skia.TRANSPARENT);
  canvas.translate((side - diameter) / 2, (side - diameter) / 2);
  canvas.scale(diameter / WAVE_BOX, diameter / WAVE_BOX);

  const paint = new skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(skia.parseColorString(colour));
  for (const { shape, opacity } of LAYERS) {
    paint.setAlphaf(opacity);
    canvas.drawPath(withinRim(shape), paint);
  }

  const layout = {
    width: side,
    height: side,
    colorType: skia.ColorType.RGBA_8888,
    colorSpace: skia.ColorSpace.SRGB,
    // The App Store refuses an icon that has an alpha channel, even an unused one.
    alphaType: ground ? skia.AlphaType.Opaque : skia.AlphaType.Unpremul,
  };
  const pixels = made(canvas.readPixels(0, 0, layout)) as Uint8Array;
  return made(made(skia.MakeImage(layout, pixels, 4 * side)).encodeToBytes());
}

export function vectorDrawable({ side, diameter, colour }: Omit<Picture, 'ground'>): string {
  const [margin, scale] = [(side - diameter) / 2, diameter / WAVE_BOX];
  const paths = LAYERS.map(
    ({ shape, opacity }) => `
        <path android:fillColor="${colour}" android:fillAlpha="${opacity}"
            android:pathData="${withinRim(shape).toSVGString()}" />`,
  );
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${side}dp" android:height="${side}dp"
    android:viewportWidth="${side}" android:viewportHeight="${side}">
    <group android:translateX="${margin}" android:translateY="${margin}"
        android:scaleX="${scale}" android:scaleY="${scale}">${paths.join('')}
    </group>
</vector>
`;
}
