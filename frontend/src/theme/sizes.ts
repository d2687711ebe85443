export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  section: 32,
  hero: 40,
} as const;
export type Space = keyof typeof space;

export const radius = { control: 14, card: 20, sheet: 24, pill: 999 } as const;

export const size = {
  touch: 44,
  button: 52,
  largeIcon: 26,
  icon: 20,
  controlIcon: 18,
  smallIcon: 16,
  tinyIcon: 14,
  glyph: 40,
} as const;

export const motion = { quickMs: 180, calmMs: 260, pressedScale: 0.98 } as const;
