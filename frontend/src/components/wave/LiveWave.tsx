import type { Mood } from '@pado/core/mood/feelings';
import { useIsFocused } from '@react-navigation/native';
import { Fill, Group, Path } from '@shopify/react-native-skia';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  useDerivedValue,
  useFrameCallback,
  useReducedMotion,
  useSharedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { pleasureColour } from '../../theme/pleasureColour';
import { useTheme } from '../../theme/Theme';
import { Drawing } from '../Drawing';
import { BACK_WAVE_OPACITY, RESTING_MOOD, SKY_OPACITY, WAVE_BOX, wavePath } from './waveShape';

interface LiveWaveProps {
  /** Followed on the UI thread, with no render. Null draws Pado's own mark. */
  mood: DerivedValue<Mood | null>;
  size: number;
  /** One colour, for water that stands for no feeling. */
  tint?: string;
}

function usePhase(mood: LiveWaveProps['mood']): DerivedValue<number> {
  const phase = useSharedValue(0);
  const isStill = useReducedMotion();
  const isMoving = useIsFocused() && !isStill;
  const flow = useFrameCallback(({ timeSincePreviousFrame }) => {
    const wavesPerSecond = 0.2 + 0.14 * (mood.get()?.arousal ?? 0);
    phase.set(phase.get() + (wavesPerSecond * (timeSincePreviousFrame ?? 0)) / 1000);
  }, false);
  useEffect(() => flow.setActive(isMoving), [flow, isMoving]);
  return phase;
}

/** Moving water. It rests off screen and under Reduce Motion. */
export function LiveWave({ mood, size, tint }: LiveWaveProps): ReactElement {
  const { water, primary } = useTheme().colours;
  const phase = usePhase(mood);
  const colour = useDerivedValue(() => {
    const current = mood.get();
    return tint ?? (current ? pleasureColour(current.pleasure, water) : primary);
  });
  const back = useDerivedValue(() => wavePath(mood.get() ?? RESTING_MOOD, 'back', phase.get()));
  const front = useDerivedValue(() => wavePath(mood.get() ?? RESTING_MOOD, 'front', phase.get()));

  return (
    <View style={{ width: size, borderRadius: size / 2, overflow: 'hidden' }}>
      <Drawing width={size} height={size}>
        <Fill color={colour} opacity={SKY_OPACITY} />
        <Group transform={[{ scale: size / WAVE_BOX }]}>
          <Path path={back} color={colour} opacity={BACK_WAVE_OPACITY} />
          <Path path={front} color={colour} />
        </Group>
      </Drawing>
    </View>
  );
}
