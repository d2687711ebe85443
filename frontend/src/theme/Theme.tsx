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
const SHORT_HEIGHT = 700;
const LARGE_TEXT = 1.3;

interface Surface {
  borderWidth: number;
  borderColor: string;
  backgroundColor: string;
}

interface Room {
  isNarrow: boolean;
  isShort: boolean;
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
  isNarrow: boolean;
  /** The text is large or the screen short, so what could be pinned should scroll instead. */
  isCramped: boolean;
  font: (variant: TextVariant, weight?: Weight, maxScale?: ScaleLimit) => Font;
}

function buildTheme(scheme: Scheme, locale: Locale, textScale: number, room: Room): Theme {
  const colours = COLOURS[scheme];
  const isTextLarge = textScale > LARGE_TEXT;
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
    gutter: room.isNarrow ? space.lg : space.xl,
    textScale,
    isTextLarge,
    isNarrow: room.isNarrow,
    isCramped: isTextLarge || room.isShort,
    font: (variant, weight, maxScale = 'full') =>
      fontFor(locale, Math.min(textScale, SCALE_LIMITS[maxScale]), variant, weight),
  };
}

const ThemeContext = createContext(
  buildTheme('light', 'en', 1, { isNarrow: false, isShort: false }),
);

interface ThemeProviderProps {
  choice: ThemeChoice;
  textScale: number;
  children: ReactNode;
}

export function ThemeProvider({ choice, textScale, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? systemScheme : choice;
  const locale = useLocale();
  const { width, height } = useWindowDimensions();
  const isNarrow = width < NARROW_WIDTH;
  const isShort = height < SHORT_HEIGHT;
  const theme = useMemo(
    () => buildTheme(scheme, locale, Math.min(textScale, SCALE_LIMITS.full), { isNarrow, isShort }),
    [scheme, locale, textScale, isNarrow, isShort],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
