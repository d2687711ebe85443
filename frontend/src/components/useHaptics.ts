import { createContext, use } from 'react';
import type { Haptics } from '../device/Haptics';

/** Null while the user has haptics switched off. */
export const HapticsContext = createContext<Haptics | null>(null);

const stayStill: Haptics['play'] = () => undefined;

export function useHaptics(): Haptics['play'] {
  return use(HapticsContext)?.play ?? stayStill;
}
