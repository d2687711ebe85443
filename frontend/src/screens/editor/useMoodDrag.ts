import type { MoodInput } from '@pado/core/mood/draft';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import type { Editor } from './useEditor';

/** A tap or a drag that sets the mood. `moodAt` is a worklet. */
export function useMoodDrag(
  { drag, release }: Editor,
  moodAt: (x: number, y: number) => Partial<MoodInput>,
): PanGesture {
  return usePanGesture({
    minDistance: 0,
    maxPointers: 1,
    onBegin: ({ x, y }) => drag(moodAt(x, y)),
    onUpdate: ({ x, y }) => drag(moodAt(x, y)),
    onFinalize: () => release(),
  });
}
