import type { Locale } from '@pado/core/model/settings';

export type Weight = 'regular' | 'medium' | 'semibold' | 'display';

/** PostScript names. Android finds a font by its file name, which must be the same. */
export const FONTS: Record<Locale, Record<Weight, string>> = {
  en: {
    regular: 'SchibstedGrotesk-Regular',
    medium: 'SchibstedGrotesk-Medium',
    semibold: 'SchibstedGrotesk-SemiBold',
    display: 'BricolageGrotesque-Bold',
  },
  ko: {
    regular: 'Pretendard-Regular',
    medium: 'Pretendard-Medium',
    semibold: 'Pretendard-SemiBold',
    display: 'Pretendard-Bold',
  },
};

/** Text that is already large grows less with the system's text size, as the platforms' own does. */
const TYPE_SCALE = {
  title: { size: 28, line: 34, weight: 'display', growth: 0.4 },
  figure: { size: 22, line: 28, weight: 'display', growth: 0.5 },
  heading: { size: 20, line: 26, weight: 'semibold', growth: 0.7 },
  subheading: { size: 17, line: 22, weight: 'semibold', growth: 0.85 },
  body: { size: 15, line: 22, weight: 'regular', growth: 1 },
  caption: { size: 13, line: 19, weight: 'regular', growth: 1 },
  micro: { size: 11, line: 15, weight: 'medium', growth: 1 },
} as const;
export type TextVariant = keyof typeof TYPE_SCALE;

/** How far the system's text size may enlarge words whose room does not grow with them. */
export const SCALE_LIMITS = {
  fixed: 1,
  tight: 1.2,
  picture: 1.3,
  oneLine: 1.4,
  roomy: 1.6,
  full: 2,
};
export type ScaleLimit = keyof typeof SCALE_LIMITS;

export interface Font {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

export function fontFor(
  locale: Locale,
  textScale: number,
  variant: TextVariant,
  weight: Weight = TYPE_SCALE[variant].weight,
): Font {
  const { size, line, growth } = TYPE_SCALE[variant];
  const scale = 1 + (textScale - 1) * growth;
  return {
    fontFamily: FONTS[locale][weight],
    fontSize: Math.round(size * scale),
    lineHeight: Math.round(line * scale),
  };
}
