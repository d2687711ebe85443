import { useEffect } from 'react';
import { AccessibilityInfo, type HostInstance } from 'react-native';
import { motion } from '../theme/sizes';

let lastPressed: HostInstance | null = null;

export function rememberPressed(view: HostInstance | null): void {
  lastPressed = view;
}

export function moveFocusTo(view: HostInstance | null): void {
  if (view?.isConnected) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}

/** Once something has slid away, leads back to the control that opened it. */
export function useFocusReturn(isOpen: boolean): void {
  useEffect(() => {
    if (!isOpen) return;
    const opener = lastPressed;
    return () => void setTimeout(() => moveFocusTo(opener), motion.calmMs);
  }, [isOpen]);
}
