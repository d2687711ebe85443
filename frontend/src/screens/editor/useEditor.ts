import { suggestionFor, withMood, type Draft, type MoodInput } from '@pado/core/mood/draft';
import { useMemo, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStore, type StoreApi } from 'zustand';
import { useHaptics } from '../../components/useHaptics';

/**
 * A draft being edited. A drag moves only `liveMood`, on the UI thread; the draft, and so React,
 * hears of it when the label changes and when the finger lifts.
 */
export interface Editor {
  draft: StoreApi<Draft>;
  liveMood: SharedValue<MoodInput>;
  /** Worklets, for gestures. */
  drag: (changes: Partial<MoodInput>) => void;
  release: () => void;
  setMood: (changes: Partial<MoodInput>) => void;
  replace: (draft: Draft) => void;
}

const moodOf = ({ pleasure, arousal, dominance }: MoodInput): MoodInput => ({
  pleasure,
  arousal,
  dominance,
});

export function useEditor(initial: Draft): Editor {
  const [draft] = useState(() => createStore(() => initial));
  const liveMood = useSharedValue(moodOf(initial));
  const playHaptic = useHaptics();

  return useMemo(() => {
    const settle = (mood: MoodInput): void => {
      if (suggestionFor(mood) !== suggestionFor(draft.getState())) playHaptic('tick');
      draft.setState((current) => withMood(current, mood));
    };
    return {
      draft,
      liveMood,
      drag: (changes) => {
        'worklet';
        const before = liveMood.get();
        const after = { ...before, ...changes };
        liveMood.set(after);
        const isFirstTouch = before.pleasure === null && after.pleasure !== null;
        if (isFirstTouch || suggestionFor(before) !== suggestionFor(after))
          scheduleOnRN(settle, after);
      },
      release: () => {
        'worklet';
        scheduleOnRN(settle, liveMood.get());
      },
      setMood: (changes) => {
        const mood = { ...moodOf(draft.getState()), ...changes };
        liveMood.set(mood);
        settle(mood);
      },
      replace: (next) => {
        liveMood.set(moodOf(next));
        draft.setState(next);
      },
    };
  }, [draft, liveMood, playHaptic]);
}
