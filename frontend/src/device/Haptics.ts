export type HapticCue = 'tick' | 'success' | 'warning';

export interface Haptics {
  play: (cue: HapticCue) => void;
}
