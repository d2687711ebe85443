import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import { space } from '../theme/sizes';

/** The content's own padding can pass an edge without anything being cut off. */
const SLACK = space.sm;

interface ScrollEdges {
  hasMoreAbove: boolean;
  hasMoreBelow: boolean;
  /** Props for the scroll view. They pass each event on to `own`. */
  watch: ScrollViewProps;
}

export function useScrollEdges(own: ScrollViewProps = {}): ScrollEdges {
  const [hasMoreAbove, setHasMoreAbove] = useState(false);
  const [hasMoreBelow, setHasMoreBelow] = useState(false);
  const seen = useRef({ top: 0, height: Infinity, total: 0 });

  function note(change: Partial<typeof seen.current>): void {
    const { top, height, total } = Object.assign(seen.current, change);
    setHasMoreAbove(top > SLACK);
    setHasMoreBelow(total - top - height > SLACK);
  }

  const watch: ScrollViewProps = {
    scrollEventThrottle: 16,
    onContentSizeChange: (width, total) => {
      note({ total });
      own.onContentSizeChange?.(width, total);
    },
    onLayout: (event) => {
      note({ height: event.nativeEvent.layout.height });
      own.onLayout?.(event);
    },
    onScroll: (event) => {
      note({ top: event.nativeEvent.contentOffset.y });
      own.onScroll?.(event);
    },
  };
  return { hasMoreAbove, hasMoreBelow, watch };
}
