import { QUADRANTS, type Region, type Scatter } from '@pado/core/charts/scatter';
import type { Mood } from '@pado/core/mood/feelings';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Row } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
import { WaveGlyph } from '../../components/wave/WaveGlyph';
import { useT } from '../../i18n/useT';
import { space } from '../../theme/sizes';
import { themedStyles } from '../../theme/themedStyles';
import { useOpenEntries } from '../insights/useOpenEntries';

const TYPICAL_MOODS: Record<Region, Mood> = {
  anxious: { pleasure: -0.7, arousal: 0.7, dominance: -0.3 },
  exuberant: { pleasure: 0.8, arousal: 0.7, dominance: 0.3 },
  bored: { pleasure: -0.5, arousal: -0.7, dominance: -0.3 },
  relaxed: { pleasure: 0.5, arousal: -0.7, dominance: 0.3 },
  centre: { pleasure: 0, arousal: 0, dominance: 0 },
};

function RegionTile({ scatter, region }: { scatter: Scatter; region: Region }): ReactElement {
  const mood = useT('mood');
  const common = useT('common');
  const openEntries = useOpenEntries();
  const entries = scatter.regions[region];
  const count = entries.length;
  const percent = Math.round((100 * count) / scatter.whole.entries.length);
  const name = mood(region === 'centre' ? 'pleasure.neutral' : `feeling.${region}`);
  return (
    <Card
      onPress={count > 0 ? () => openEntries(name, entries) : undefined}
      style={useStyles().tile}
    >
      <Row spread>
        <Text variant="figure">{count > 0 && percent === 0 ? '<1' : percent}%</Text>
        <WaveGlyph mood={TYPICAL_MOODS[region]} size={space.section} />
      </Row>
      <Text weight="semibold">{name}</Text>
      <Caption>{common('checkIns', { count })}</Caption>
    </Card>
  );
}

/** Each quadrant's share, laid out as on the chart, and the centre's if it has one. */
export function RegionTiles({ scatter }: { scatter: Scatter }): ReactElement {
  return (
    <Row wrap>
      {QUADRANTS.map((quadrant) => (
        <RegionTile key={quadrant} scatter={scatter} region={quadrant} />
      ))}
      {scatter.regions.centre.length > 0 && <RegionTile scatter={scatter} region="centre" />}
    </Row>
  );
}

const useStyles = themedStyles(({ gutter, isTextLarge }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: isTextLarge ? '100%' : '40%',
    gap: 0,
    paddingVertical: space.md,
    paddingHorizontal: gutter - space.xs,
  },
}));
