import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { useHaptics } from '../../components/useHaptics';

const SLOP = 8;

export interface Inspection<Mark> {
  inspected: Mark | undefined;
  onInspect: (mark: Mark | undefined) => void;
}

interface InspectableProps<Mark> extends Inspection<Mark> {
  markAt: (x: number, y: number) => Mark | undefined;
  children: ReactNode;
}

/**
 * A tap picks a chart's mark or lets it go, and a sideways drag moves from mark to mark.
 * A drag that sets off up or down is left to the page.
 */
export function Inspectable<Mark>({
  inspected,
  onInspect,
  markAt,
  children,
}: InspectableProps<Mark>): ReactElement {
  const play = useHaptics();

  function touch(x: number, y: number, isTap: boolean): void {
    const mark = markAt(x, y);
    if (mark && mark !== inspected) {
      play('tick');
      onInspect(mark);
    } else if (isTap) onInspect(undefined);
  }

  const drag = usePanGesture({
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
    onUpdate: ({ x, y }) => {
      'worklet';
      scheduleOnRN(touch, x, y, false);
    },
  });
  const tap = useTapGesture({
    maxDistance: SLOP,
    onActivate: ({ x, y }) => {
      'worklet';
      scheduleOnRN(touch, x, y, true);
    },
  });

  return (
    <GestureDetector gesture={useCompetingGestures(drag, tap)} touchAction="pan-y">
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
