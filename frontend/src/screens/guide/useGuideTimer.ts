import { useEffect, useState } from 'react';
import { useDevice } from '../../store/useApp';

const LOOK_EVERY_MS = 200;

export interface GuideTimer {
  /** Whole seconds since the start. */
  seconds: number;
  isRunning: boolean;
  toggle: () => void;
  skipTo: (seconds: number) => void;
}

/** Runs by the clock, so a phone in a pocket loses no time. It keeps the screen lit meanwhile. */
export function useGuideTimer(length: number): GuideTimer {
  const { clock, display } = useDevice();
  const [seconds, setSeconds] = useState(0);
  const [startedAt, setStartedAt] = useState<number | null>(clock.now);
  const isRunning = startedAt !== null && seconds < length;

  useEffect(() => {
    if (!isRunning) return;
    const look = () => setSeconds(Math.max(0, Math.floor((clock.now() - startedAt) / 1000)));
    const timer = setInterval(look, LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, [isRunning, startedAt, clock]);
  useEffect(() => (isRunning ? display.keepLit() : undefined), [isRunning, display]);

  function skipTo(target: number): void {
    setSeconds(target);
    setStartedAt(clock.now() - target * 1000);
  }
  return {
    seconds,
    isRunning,
    skipTo,
    toggle: () => (isRunning ? setStartedAt(null) : skipTo(seconds)),
  };
}
