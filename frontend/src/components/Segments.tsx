import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, size, space } from '../theme/sizes';
import { themedStyles } from '../theme/themedStyles';
import { Press } from './Press';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface SegmentsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice among a few. With large text the options wrap onto more lines. */
export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Press
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            haptic="tick"
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.pill, isChosen && styles.chosen]}>
              <Text
                variant="caption"
                weight="semibold"
                tone={isChosen ? 'ink' : 'muted'}
                maxScale="roomy"
                centred
              >
                {option.label}
              </Text>
            </View>
          </Press>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colours, isTextLarge }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: space.xs,
    borderRadius: radius.sheet,
    backgroundColor: colours.soft,
  },
  target: {
    flexGrow: 1,
    minHeight: size.touch,
    paddingVertical: space.xs,
    borderRadius: radius.sheet,
  },
  pill: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: isTextLarge ? space.sm : space.xs / 2,
    borderRadius: radius.card,
  },
  chosen: { backgroundColor: colours.raised, boxShadow: `0 1px 3px ${colours.shadow}` },
}));
