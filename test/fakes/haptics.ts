import type { HapticCue, Haptics } from '../../frontend/src/device/Haptics';

export interface FakeHaptics extends Haptics {
  played: HapticCue[];
}

export function createFakeHaptics(): FakeHaptics {
  const played: HapticCue[] = [];
  return { played, play: (cue) => played.push(cue) };
}
