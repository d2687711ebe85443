import { useRef, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import type { HapticCue } from '../device/Haptics';
import { motion } from '../theme/sizes';
import { rememberPressed } from './screenReaderFocus';
import { useHaptics } from './useHaptics';

export interface PressProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  haptic?: HapticCue;
  style?: StyleProp<ViewStyle>;
}

/** Everything that can be tapped: it owns the pressed look and the haptic. */
export function Press({ onPress, haptic, style, ...rest }: PressProps): ReactElement {
  const play = useHaptics();
  const view = useRef<View>(null);
  return (
    <Pressable
      ref={view}
      role="button"
      {...rest}
      onPress={() => {
        if (haptic) play(haptic);
        rememberPressed(view.current);
        onPress();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8, transform: [{ scale: motion.pressedScale }] },
  disabled: { opacity: 0.45 },
});
