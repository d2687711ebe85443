import type { Axis } from '@pado/core/mood/draft';
import { toAxisValue } from '@pado/core/mood/feelings';
import { useStore } from 'zustand';
import { useT } from '../../i18n/useT';
import type { Editor } from './useEditor';

const STEPS_PER_UNIT = 10;

interface AxisControl {
  name: string;
  value: number;
  step: (steps: number) => void;
}

/** One axis, for the controls that set it without a drag. */
export function useAxis({ draft, setMood }: Editor, axis: Axis): AxisControl {
  return {
    name: useT('mood')(`axis.${axis}.name`),
    value: useStore(draft, (current) => current[axis] ?? 0),
    step: (steps) => {
      const current = draft.getState();
      const stepped = (Math.round((current[axis] ?? 0) * STEPS_PER_UNIT) + steps) / STEPS_PER_UNIT;
      const pleasure = current.pleasure ?? (axis === 'arousal' ? 0 : null);
      setMood({ pleasure, [axis]: toAxisValue(stepped) });
    },
  };
}
