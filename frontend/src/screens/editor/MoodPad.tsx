import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Drawing } from '../../components/Drawing';
import { PadGround } from '../../components/PadGround';
import { Text } from '../../components/Text';
import { useMeasured, type Size } from '../../components/useMeasured';
import { useT } from '../../i18n/useT';
import { THUMB_COLOURS } from '../../theme/colours';
import { pleasureColour } from '../../theme/pleasureColour';
import { radius, size, space } from '../../theme/sizes';
import { useTheme } from '../../theme/Theme';
import { themedStyles } from '../../theme/themedStyles';
import { AdjustableAxis } from './AdjustableAxis';
import { offsetOf, valueAt } from './axisGeometry';
import type { Editor } from './useEditor';
import { useMoodDrag } from './useMoodDrag';

const THUMB_SIZE = 40;
const INSET = THUMB_SIZE / 2;

function Thumb({ editor, width, height }: Size & { editor: Editor }): ReactElement {
  const { liveMood } = editor;
  const ramp = useTheme().colours.water;
  const follow = useAnimatedStyle(() => {
    const { pleasure, arousal } = liveMood.get();
    return {
      opacity: pleasure === null ? 0.6 : 1,
      backgroundColor: pleasureColour(pleasure ?? 0, ramp),
      transform: [
        { translateX: offsetOf(pleasure, width, INSET) },
        { translateY: -offsetOf(arousal, height, INSET) },
      ],
    };
  });
  return <Animated.View style={[useStyles().thumb, follow]} />;
}

function Edge({ side }: { side: 'left' | 'right' | 'top' | 'bottom' }): ReactElement {
  return (
    <Text variant="caption" weight="semibold" maxScale="picture">
      {useT('checkIn')(`pad.${side}`)}
    </Text>
  );
}

/** Pleasure from left to right, and Arousal from bottom to top. */
export function MoodPad({ editor }: { editor: Editor }): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const [{ width, height }, measure] = useMeasured();
  const gesture = useMoodDrag(editor, (x, y) => {
    'worklet';
    return { pleasure: valueAt(x, width, INSET), arousal: valueAt(height - y, height, INSET) };
  });

  return (
    <View onLayout={measure} style={styles.pad}>
      {width > 0 && (
        <GestureDetector gesture={gesture}>
          <View testID="mood-pad" collapsable={false} style={styles.surface}>
            <View style={StyleSheet.absoluteFill}>
              <Drawing width={width} height={height}>
                <PadGround width={width} height={height} colours={colours} />
              </Drawing>
            </View>
            <AdjustableAxis editor={editor} axis="pleasure" style={[styles.axis, styles.across]}>
              <Edge side="left" />
              <View style={styles.line} />
              <Edge side="right" />
            </AdjustableAxis>
            <AdjustableAxis editor={editor} axis="arousal" style={[styles.axis, styles.upright]}>
              <Edge side="top" />
              <View style={styles.line} />
              <Edge side="bottom" />
            </AdjustableAxis>
            <Thumb editor={editor} width={width} height={height} />
          </View>
        </GestureDetector>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  pad: {
    flexGrow: 1,
    minHeight: 208,
    maxHeight: 420,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colours.soft,
  },
  surface: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  axis: {
    position: 'absolute',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.control,
    pointerEvents: 'none',
  },
  across: { left: 0, right: 0, flexDirection: 'row', minHeight: size.touch },
  upright: { top: 0, bottom: 0 },
  line: { flex: 1, minWidth: 1, minHeight: 1, opacity: 0.16, backgroundColor: colours.ink },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: THUMB_COLOURS.rim,
    boxShadow: `0 2px 8px ${colours.shadow}, 0 0 0 9px ${THUMB_COLOURS.halo}`,
    pointerEvents: 'none',
  },
}));
