import type { ReactElement, Ref } from 'react';
import { Text as PlainText, type TextProps as PlainTextProps } from 'react-native';
import { useTheme } from '../theme/Theme';
import type { ScaleLimit, TextVariant, Weight } from '../theme/typography';

export type Tone = 'ink' | 'muted' | 'primary' | 'onPrimary' | 'danger';

interface TextProps extends PlainTextProps {
  ref?: Ref<PlainText>;
  variant?: TextVariant;
  weight?: Weight;
  tone?: Tone;
  centred?: boolean;
  /** Keeps digits the same width, so changing figures hold still. */
  tabular?: boolean;
  /** Caps the system's text size, for labels inside a picture or a bar of fixed width. */
  maxScale?: ScaleLimit;
}

export function Text({
  variant = 'body',
  weight,
  tone = 'ink',
  centred,
  tabular,
  maxScale,
  style,
  ...rest
}: TextProps): ReactElement {
  const { colours, font } = useTheme();
  return (
    <PlainText
      allowFontScaling={false} // The theme has already scaled the font.
      lineBreakStrategyIOS="hangul-word"
      {...rest}
      style={[
        font(variant, weight, maxScale),
        { color: colours[tone], flexShrink: 1 },
        centred && { textAlign: 'center' },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}

/** A card's title, unless a variant makes it a screen's. */
export function Heading(props: TextProps): ReactElement {
  return <Text role="heading" variant="subheading" {...props} />;
}

export function Caption(props: Omit<TextProps, 'variant' | 'tone'>): ReactElement {
  return <Text variant="caption" tone="muted" {...props} />;
}
