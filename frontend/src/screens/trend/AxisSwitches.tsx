import { AXES, type Axis } from '@pado/core/mood/draft';
import type { PeriodStatistics } from '@pado/core/statistics/periodStatistics';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CheckMark } from '../../components/CheckMark';
import { Press } from '../../components/Press';
import { Row } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
import { useFormat, useT } from '../../i18n/useT';
import { radius, size, space } from '../../theme/sizes';
import { themedStyles } from '../../theme/themedStyles';
import { AxisKey } from './AxisKey';

interface AxisSwitchesProps {
  statistics: PeriodStatistics;
  shown: Axis[];
  onToggle: (axis: Axis) => void;
}

/** The chart's legend: each axis's mean, on a tile that switches its line. */
export function AxisSwitches({ statistics, shown, onToggle }: AxisSwitchesProps): ReactElement {
  const t = useT('insights');
  const mood = useT('mood');
  const format = useFormat();
  const styles = useStyles();
  return (
    <View style={styles.tiles}>
      {AXES.map((axis) => {
        const name = mood(`axis.${axis}.name`);
        const value = statistics[axis] && format.signed(statistics[axis].mean);
        const isOn = value !== null && shown.includes(axis);
        return (
          <Press
            key={axis}
            role="checkbox"
            aria-checked={isOn}
            aria-label={`${name}, ${value ? t('average', { value }) : t('notRecorded')}`}
            disabled={!value}
            haptic="tick"
            onPress={() => onToggle(axis)}
            style={[styles.tile, isOn && styles.on]}
          >
            <Row spread style={styles.marks}>
              <AxisKey axis={axis} isOff={!isOn} />
              <CheckMark isOn={isOn} size={size.smallIcon} />
            </Row>
            <View style={styles.words}>
              <Caption>{name}</Caption>
              <Text variant="figure" tone={isOn ? 'ink' : 'muted'}>
                {value ?? '–'}
              </Text>
            </View>
          </Press>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colours, gutter, isTextLarge }) => ({
  tiles: { flexDirection: isTextLarge ? 'column' : 'row', gap: space.sm },
  tile: {
    flex: isTextLarge ? undefined : 1,
    paddingVertical: space.md,
    paddingHorizontal: gutter - space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.hairline,
  },
  on: { backgroundColor: colours.card },
  marks: { marginBottom: space.xs },
  words: isTextLarge
    ? { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' }
    : {},
}));
