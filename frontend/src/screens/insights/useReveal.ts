import { useEffect, useMemo, useRef, type ComponentPropsWithRef } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface Reveal {
  scroller: ComponentPropsWithRef<typeof ScrollView>;
  /** Scrolls down until the content shows to that depth, unless it already does. */
  reveal: (depth: number) => void;
}

/** Each new `subject` starts at the top. */
export function useReveal(subject: string): Reveal {
  const ref = useRef<ScrollView>(null);
  const seen = useRef({ top: 0, height: Infinity });
  const animated = !useReducedMotion();
  useEffect(() => ref.current?.scrollTo({ y: 0, animated: false }), [subject]);
  return useMemo(
    () => ({
      scroller: {
        ref,
        onScroll: ({ nativeEvent }) => (seen.current.top = nativeEvent.contentOffset.y),
        onLayout: ({ nativeEvent }) => (seen.current.height = nativeEvent.layout.height),
      },
      reveal: (depth) => {
        const y = depth - seen.current.height;
        if (y > seen.current.top) ref.current?.scrollTo({ y, animated });
      },
    }),
    [animated],
  );
}
