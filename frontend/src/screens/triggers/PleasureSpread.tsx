import { toneOf, type PleasureTone } from '@pado/core/mood/feelings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat, useT } from '../../i18n/useT';
import { pleasureColour } from '../../theme/pleasureColour';
import { radius, space } from '../../theme/sizes';
import { useTheme } from '../../theme/Theme';
import { themedStyles } from '../../theme/themedStyles';

const STEPS_EACH_WAY = 6;
const STEPS = Array.from({ length: 2 * STEPS_EACH_WAY + 1 }, (_, index) => index - STEPS_EACH_WAY);
const HEIGHT = 52;
const LINE = 2;

interface PleasureSpreadProps {
  label: string;
  values: number[];
  mean: number;
}

/** A histogram of Pleasure from −1 to 1, with a line at its mean. */
export function PleasureSpread({ label, values, mean }: PleasureSpreadProps): ReactElement {
  const t = useT('triggers');
  const format = useFormat();
  const styles = useStyles();
  const ramp = useTheme().colours.pleasure;
  const count = (test: (value: number) => boolean) => values.filter(test).length;
  const bars = STEPS.map((step) => ({
    colour: pleasureColour(step / STEPS_EACH_WAY, ramp),
    size: count((value) => Math.round(value * STEPS_EACH_WAY) === step),
  }));
  const tallest = Math.max(...bars.map((bar) => bar.size));
  const countIn = (tone: PleasureTone) => count((pleasure) => toneOf({ pleasure }) === tone);
  const inWords = t('detail.spread', {
    low: countIn('low'),
    middle: countIn('neutral'),
    high: countIn('high'),
  });

  return (
    <Column gap="sm">
      <Row spread wrap style={styles.caption}>
        <Text weight="medium">
          {label} <Text tone="muted">({format.number(values.length)})</Text>
        </Text>
        <Text variant="caption" weight="semibold">
          {t('detail.average', { value: format.signed(mean) })}
        </Text>
      </Row>
      <View accessible role="img" aria-label={inWords} style={styles.plot}>
        {bars.map(({ colour, size }) => (
          <View
            key={colour}
            style={[styles.bar, { height: (HEIGHT * size) / tallest, backgroundColor: colour }]}
          />
        ))}
        <View
          style={[styles.mean, { left: `${50 + (100 * mean * STEPS_EACH_WAY) / STEPS.length}%` }]}
        />
      </View>
    </Column>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  caption: { rowGap: 0 },
  plot: {
    height: HEIGHT + space.sm,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderBottomWidth: 1,
    borderBottomColor: colours.hairline,
  },
  bar: {
    flex: 1,
    marginHorizontal: 1,
    borderTopLeftRadius: space.xs,
    borderTopRightRadius: space.xs,
  },
  mean: {
    position: 'absolute',
    width: LINE,
    height: '100%',
    marginLeft: -LINE / 2,
    borderRadius: radius.pill,
    backgroundColor: colours.ink,
  },
}));
