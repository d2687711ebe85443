import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's Back for as long as a handler is given. */
export function useHardwareBack(onBack: (() => void) | null): void {
  const goBack = useEffectEvent(() => onBack?.());
  const isTaken = onBack !== null;
  // The latest listener wins, so listening anew at each render would jump the queue.
  useEffect(() => {
    if (!isTaken || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, [isTaken]);
}
