import type { Locale, ThemeChoice } from '@pado/core/model/settings';
import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { useLocale } from '../i18n/useT';
import { COLOURS, type Colours, type Scheme } from './colours';
import { space } from './sizes';
import { fontFor, type Font, type TextVariant, type Weight } from './typography';

const NARROW_WIDTH = 360;
const LARGE_TEXT = 1.3;
const LARGEST_TEXT = 2;

export interface Theme {
  scheme: Scheme;
  colours: Colours;
  gutter: number;
  textScale: number;
  /** Side-by-side text should stack. */
  isTextLarge: boolean;
  font: (variant: TextVariant, weight?: Weight, maxScale?: number) => Font;
}

function buildTheme(scheme: Scheme, locale: Locale, textScale: number, isNarrow: boolean): Theme {
  return {
    scheme,
    colours: COLOURS[scheme],
    gutter: isNarrow ? space.lg : space.xl,
    textScale,
    isTextLarge: textScale > LARGE_TEXT,
    font: (variant, weight, maxScale = textScale) =>
      fontFor(locale, Math.min(textScale, maxScale), variant, weight),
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
    () => buildTheme(scheme, locale, Math.min(textScale, LARGEST_TEXT), isNarrow),
    [scheme, locale, textScale, isNarrow],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
