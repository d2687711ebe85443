import type { Mood } from '@pado/core/mood/feelings';
import { useEffect, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  cancelAnimation,
  Easing,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { LiveWave } from '../../components/wave/LiveWave';
import { useTheme } from '../../theme/Theme';

/** In units of Dominance, which sets a wave's level: from nearly empty to nearly full. */
const REACH = 1.7;

interface TideProps {
  /** Where the water is heading, from 0 to 1, and how long it has to get there. */
  level: number;
  seconds: number;
  isRunning: boolean;
  shareOfHeight: number;
}

/** Calm water that rises and falls. */
export function Tide({ level, seconds, isRunning, shareOfHeight }: TideProps): ReactElement {
  const { colours } = useTheme();
  const size = Math.round(useWindowDimensions().height * shareOfHeight);
  const current = useSharedValue(0);
  useEffect(() => {
    if (!isRunning) return;
    current.set(withTiming(level, { duration: seconds * 1000, easing: Easing.linear }));
    return () => cancelAnimation(current);
  }, [current, level, seconds, isRunning]);
  // The cosine slows the water at each turn, as a breath slows.
  const mood = useDerivedValue<Mood | null>(() => ({
    pleasure: 0,
    arousal: -0.4,
    dominance: -REACH * Math.cos(Math.PI * current.get()),
  }));
  return <LiveWave mood={mood} size={size} tint={colours.primary} />;
}
