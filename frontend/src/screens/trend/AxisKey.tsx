import type { Axis } from '@pado/core/mood/draft';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AXIS_COLOURS } from '../../theme/axisColours';
import { useTheme } from '../../theme/Theme';
import { AXIS_LOOKS, markPath } from './trendShapes';

/** An axis's line and mark in small. It is grey while the line is switched off. */
export function AxisKey({ axis, isOff }: { axis: Axis; isOff?: boolean }): ReactElement {
  const { scheme, colours } = useTheme();
  const colour = isOff ? colours.muted : AXIS_COLOURS[scheme][axis];
  return (
    <View aria-hidden>
      <Svg width={22} height={12} viewBox="-11 -6 22 12">
        <Path
          d="M-10 0H0M10 0H0"
          stroke={colour}
          strokeWidth={2}
          strokeLinecap="round"
          strokeDasharray={AXIS_LOOKS[axis].dashes?.map((length) => 0.7 * length)}
        />
        <Path d={markPath(axis)} fill={colour} />
      </Svg>
    </View>
  );
}
