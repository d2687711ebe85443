import type { Locale, ThemeChoice } from '@pado/core/model/settings';
import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { useLocale } from '../i18n/useT';
import { COLOURS, type Colours, type Scheme } from './colours';
import { space } from './sizes';
import {
  fontFor,
  SCALE_LIMITS,
  type Font,
  type ScaleLimit,
  type TextVariant,
  type Weight,
} from './typography';

const NARROW_WIDTH = 360;
const LARGE_TEXT = 1.3;

interface Surface {
  borderWidth: number;
  borderColor: string;
  backgroundColor: string;
}

export interface Theme {
  scheme: Scheme;
  colours: Colours;
  /** The ground of a card or control, and of one that is selected. */
  surfaces: Record<'outlined' | 'chosen', Surface>;
  gutter: number;
  textScale: number;
  /** Side-by-side text should stack. */
  isTextLarge: boolean;
  font: (variant: TextVariant, weight?: Weight, maxScale?: ScaleLimit) => Font;
}

function buildTheme(scheme: Scheme, locale: Locale, textScale: number, isNarrow: boolean): Theme {
  const colours = COLOURS[scheme];
  return {
    scheme,
    colours,
    surfaces: {
      outlined: { borderWidth: 1, borderColor: colours.hairline, backgroundColor: colours.card },
      chosen: {
        borderWidth: 1,
        borderColor: colours.primary,
        backgroundColor: colours.primaryTint,
      },
    },
    gutter: isNarrow ? space.lg : space.xl,
    textScale,
    isTextLarge: textScale > LARGE_TEXT,
    font: (variant, weight, maxScale = 'full') =>
      fontFor(locale, Math.min(textScale, SCALE_LIMITS[maxScale]), variant, weight),
  };
}

const ThemeContext = createContext(buildTheme('light', 'en', 1, false));

interface ThemeProviderProps {
  choice: ThemeChoice;
  textScale: number;
  children: ReactNode;
}

export function ThemeProvider({ choice, textScale, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? systemScheme : choice;
  const locale = useLocale();
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  const theme = useMemo(
    () => buildTheme(scheme, locale, Math.min(textScale, SCALE_LIMITS.full), isNarrow),
    [scheme, locale, textScale, isNarrow],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
