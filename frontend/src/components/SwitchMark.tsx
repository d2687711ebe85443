import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { motion, radius } from '../theme/sizes';
import { themedStyles } from '../theme/themedStyles';

const KNOB = 22;
const TRAVEL = 18;
const RIM = 3;
const OFF_SCALE = 0.6;
const TIMING = { duration: motion.quickMs };

/** The picture of a switch. Whatever holds it takes the press and the `switch` role. */
export function SwitchMark({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  const slide = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? TRAVEL : 0, TIMING) },
      { scale: withTiming(isOn ? 1 : OFF_SCALE, TIMING) },
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.knob, isOn ? styles.knobOn : styles.knobOff, slide]} />
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  track: {
    width: KNOB + TRAVEL + 2 * RIM,
    padding: RIM,
    borderRadius: radius.pill,
    backgroundColor: colours.hairline,
  },
  trackOn: { backgroundColor: colours.primary },
  knob: { width: KNOB, height: KNOB, borderRadius: radius.pill },
  knobOff: { opacity: 0.8, backgroundColor: colours.muted },
  knobOn: { backgroundColor: colours.onPrimary },
}));
