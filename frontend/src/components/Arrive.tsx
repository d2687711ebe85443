import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { motion, space } from '../theme/sizes';

/** Rises into place once, on a gentle spring. Under Reduce Motion it is simply there. */
export function Arrive({ style, ...rest }: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const distance = useSharedValue<number>(space.md);
  useEffect(() => {
    distance.set(withSpring(0, { duration: motion.calmMs, dampingRatio: 0.8 }));
  }, [distance]);
  const rise = useAnimatedStyle(() => ({ transform: [{ translateY: distance.get() }] }));
  return <Animated.View {...rest} style={[style, rise]} />;
}
