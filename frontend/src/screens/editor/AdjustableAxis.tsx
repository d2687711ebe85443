import type { Axis } from '@pado/core/mood/draft';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useFormat } from '../../i18n/useT';
import { useAxis } from './useAxis';
import type { Editor } from './useEditor';
import { useFeelingName } from './useFeelingName';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const STEPS_BY_KEY: Record<string, number> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 5,
  PageDown: -5,
  End: 20,
  Home: -20,
};

interface KeyPress {
  nativeEvent: { key: string };
  preventDefault: () => void;
}

interface AdjustableAxisProps extends Pick<ViewProps, 'style' | 'children'> {
  editor: Editor;
  axis: Axis;
}

/** What a screen reader or a keyboard meets in place of a drag. It reads out the label too. */
export function AdjustableAxis({ editor, axis, ...view }: AdjustableAxisProps): ReactElement {
  const format = useFormat();
  const { name, value, step } = useAxis(editor, axis);
  const feeling = useFeelingName(editor);
  const keyboard = {
    onKeyDown: (press: KeyPress) => {
      const steps = STEPS_BY_KEY[press.nativeEvent.key];
      if (!steps) return;
      press.preventDefault();
      step(steps);
    },
  };

  return (
    <View
      {...view}
      {...keyboard}
      accessible
      tabIndex={0}
      accessibilityRole="adjustable" // With `role="slider"`, VoiceOver could not adjust it.
      aria-label={name}
      aria-valuemin={-100}
      aria-valuemax={100}
      aria-valuenow={Math.round(value * 100)}
      aria-valuetext={[format.signed(value), feeling].filter(Boolean).join(', ')}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        step(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
    />
  );
}
