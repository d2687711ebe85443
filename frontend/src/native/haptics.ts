import { Presets } from 'react-native-pulsar';
import type { HapticCue, Haptics } from '../device/Haptics';

const PRESETS = {
  tick: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const satisfies Record<HapticCue, keyof typeof Presets.System>;

export const haptics: Haptics = { play: (cue) => Presets.System[PRESETS[cue]]() };
