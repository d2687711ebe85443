import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useT } from '../../i18n/useT';
import { radius } from '../../theme/sizes';
import { themedStyles } from '../../theme/themedStyles';

const LINE_WIDTHS = ['100%', '80%', '35%'] as const;

/** About as tall as an insight, so the cards below hardly move when it comes. */
export function InsightPlaceholder(): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={useT('coach')('insight.looking')}>
      {LINE_WIDTHS.map((width) => (
        <View key={width} style={[styles.line, { width }]} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colours, font }) => {
  const { lineHeight } = font('body');
  return {
    line: {
      height: lineHeight / 2,
      marginVertical: lineHeight / 4,
      borderRadius: radius.pill,
      opacity: 0.12,
      backgroundColor: colours.primary,
    },
  };
});
