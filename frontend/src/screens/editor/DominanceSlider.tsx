import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Row } from '../../components/Stack';
import { Caption } from '../../components/Text';
import { useMeasured } from '../../components/useMeasured';
import { useT } from '../../i18n/useT';
import { radius, size, space } from '../../theme/sizes';
import { themedStyles } from '../../theme/themedStyles';
import { AdjustableAxis } from './AdjustableAxis';
import { offsetOf, valueAt } from './axisGeometry';
import type { Editor } from './useEditor';
import { useMoodDrag } from './useMoodDrag';

const KNOB_SIZE = 28;
const INSET = KNOB_SIZE / 2;
/** Near the middle the knob settles on 0, so "neither" can be found again. */
const DETENT = 0.05;

export function DominanceSlider({ editor }: { editor: Editor }): ReactElement {
  const t = useT('mood');
  const styles = useStyles();
  const { liveMood } = editor;
  const [{ width }, measure] = useMeasured();
  const gesture = useMoodDrag(editor, (x) => {
    'worklet';
    const dominance = valueAt(x, width, INSET);
    return { dominance: Math.abs(dominance) < DETENT ? 0 : dominance };
  });
  const knob = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetOf(liveMood.get().dominance, width, INSET) }],
  }));
  const fill = useAnimatedStyle(() => ({ transform: [{ scaleX: liveMood.get().dominance ?? 0 }] }));

  return (
    <View>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} onLayout={measure}>
          <AdjustableAxis editor={editor} axis="dominance" style={styles.slider}>
            <View style={styles.track}>
              <Animated.View style={[styles.fill, fill]} />
            </View>
            <Animated.View style={[styles.knob, knob]} />
          </AdjustableAxis>
        </View>
      </GestureDetector>
      <Row spread style={styles.ends}>
        <Caption maxScale="oneLine">{t('axis.dominance.low')}</Caption>
        <Caption maxScale="oneLine">{t('axis.dominance.high')}</Caption>
      </Row>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  slider: {
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colours.hairline,
  },
  fill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '50%',
    right: INSET,
    transformOrigin: 'left',
    backgroundColor: colours.primary,
  },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colours.primary,
    backgroundColor: colours.card,
    boxShadow: `0 2px 6px ${colours.shadow}`,
  },
  ends: { marginTop: -space.xs, pointerEvents: 'none' },
}));
