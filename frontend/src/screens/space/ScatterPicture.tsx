import { QUADRANTS, type Scatter } from '@pado/core/charts/scatter';
import { Circle, Fill, Group, Path } from '@shopify/react-native-skia';
import { scaleLinear } from 'd3-scale';
import { Fragment, memo, type ReactElement } from 'react';
import { Drawing } from '../../components/Drawing';
import { PadGround } from '../../components/PadGround';
import { useT } from '../../i18n/useT';
import { useTheme } from '../../theme/Theme';
import type { ScatterScales } from './scatterScales';
import { useDotWords } from './useDotWords';

const CROSS = 'M-6 0H6M0 -6V6';
/** Paler than the pad, because here the dots matter more than the ground. */
const GROUND_FADE = 0.45;

interface ScatterPictureProps {
  scatter: Scatter;
  scales: ScatterScales;
}

function useScatterInWords({ whole, regions }: Scatter): string {
  const t = useT('space');
  const mood = useT('mood');
  const counts = QUADRANTS.map((name) => `${mood(`feeling.${name}`)} ${regions[name].length}`);
  return t('inWords', {
    average: useDotWords(whole).position,
    counts: [...counts, `${mood('pleasure.neutral')} ${regions.centre.length}`].join(', '),
  });
}

/** Memoised, so that moving from dot to dot never redraws it. */
export const ScatterPicture = memo(function ScatterPicture({
  scatter,
  scales,
}: ScatterPictureProps): ReactElement {
  const { colours } = useTheme();
  const { side, place } = scales;
  const average = place(scatter.whole);
  // On the ramp's own scale a dot would vanish into the ground, so dots reach its ends sooner.
  const [lowest, , middle, , highest] = colours.water;
  const dotColour = scaleLinear([-0.3, 0, 0.3], [lowest, middle, highest]).clamp(true);
  return (
    <Drawing width={side} height={side} label={useScatterInWords(scatter)}>
      <PadGround width={side} height={side} colours={colours} />
      <Fill color={colours.card} opacity={GROUND_FADE} />
      <Path
        path={`M0 ${side / 2}H${side}M${side / 2} 0V${side}`}
        style="stroke"
        strokeWidth={1}
        color={colours.ink}
        opacity={0.16}
      />
      {scatter.dots.map((dot, index) => {
        const { radius, ...centre } = place(dot);
        return (
          <Fragment key={index}>
            <Circle c={centre} r={radius} color={dotColour(dot.pleasure)} />
            <Circle
              c={centre}
              r={radius}
              style="stroke"
              strokeWidth={Math.min(2, radius / 3)}
              color={colours.card}
            />
          </Fragment>
        );
      })}
      {scatter.dots.length > 1 && (
        <Group style="stroke" strokeCap="round" transform={[{ translate: [average.x, average.y] }]}>
          <Path path={CROSS} strokeWidth={6} color={colours.card} />
          <Path path={CROSS} strokeWidth={2.5} color={colours.ink} />
        </Group>
      )}
    </Drawing>
  );
});
