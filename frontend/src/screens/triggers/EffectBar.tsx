import type { Trigger } from '@pado/core/analysis/trigger';
import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useT } from '../../i18n/useT';
import { radius } from '../../theme/sizes';
import { useTheme } from '../../theme/Theme';
import { themedStyles } from '../../theme/themedStyles';

const DOT = 16;
const LINE = 2;
const SHORTEST_REACH = 0.6;
const LABELS = [
  { name: 'low', textAlign: 'left' },
  { name: 'middle', textAlign: 'center' },
  { name: 'high', textAlign: 'right' },
] as const;

/** One scale for all of a person's triggers, so that their bars can be compared. */
export function reachOf(triggers: readonly Trigger[]): number {
  return Math.max(SHORTEST_REACH, ...triggers.flatMap(({ range }) => [-range.low, range.high]));
}

interface EffectBarProps {
  trigger: Trigger;
  reach: number;
}

/** The effect as a dot on its likely range. The figures beside it say the same in words. */
export function EffectBar({ trigger, reach }: EffectBarProps): ReactElement {
  const { effect, range, grade } = trigger;
  const t = useT('triggers');
  const styles = useStyles();
  const [lowest, low, , high, highest] = useTheme().colours.pleasure;
  const [dotColour, barColour] = effect > 0 ? [highest, high] : [lowest, low];
  const percent = scaleLinear([-reach, reach], [3, 97]);

  return (
    <Column aria-hidden gap="xs">
      <View style={styles.plot}>
        <View style={styles.axis} />
        <View
          style={[
            styles.range,
            grade !== 'strong' && styles.unproven,
            {
              left: `${percent(range.low)}%`,
              right: `${100 - percent(range.high)}%`,
              backgroundColor: barColour,
            },
          ]}
        />
        <View style={styles.usual} />
        <View style={[styles.dot, { left: `${percent(effect)}%`, backgroundColor: dotColour }]} />
      </View>
      <Row>
        {LABELS.map(({ name, textAlign }) => (
          <Text
            key={name}
            variant="micro"
            tone="muted"
            maxScale={1.4}
            style={{ flex: 1, textAlign }}
          >
            {t(`scale.${name}`)}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  plot: { height: DOT + 2 * LINE, justifyContent: 'center' },
  axis: { height: LINE, borderRadius: radius.pill, backgroundColor: colours.hairline },
  range: { position: 'absolute', height: DOT / 2 + LINE, borderRadius: radius.pill },
  unproven: { opacity: 0.5 },
  usual: {
    position: 'absolute',
    alignSelf: 'center',
    width: LINE,
    height: '100%',
    opacity: 0.6,
    backgroundColor: colours.muted,
  },
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    marginLeft: -DOT / 2,
    borderRadius: radius.pill,
    borderWidth: LINE,
    borderColor: colours.card,
  },
}));
