import { MOOD_LEVELS, type NamedMood } from '@pado/core/transfer/daylio/moods';
import type { MoodRatings } from '@pado/core/transfer/readImport';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Press } from '../../components/Press';
import { Row } from '../../components/Stack';
import { WaveGlyph } from '../../components/wave/WaveGlyph';
import { pleasureName } from '../../i18n/moodWords';
import { useLocale, useT } from '../../i18n/useT';
import { radius } from '../../theme/sizes';
import { themedStyles } from '../../theme/themedStyles';
import { PagedRows } from './PagedRows';

interface MoodMappingProps {
  /** Only the user's own moods need an answer. */
  of: 'ownMoods' | 'knownMoods';
  moods: NamedMood[];
  ratings: MoodRatings;
  onChange: (ratings: MoodRatings) => void;
}

export function MoodMapping({
  of,
  moods,
  ratings,
  onChange,
}: MoodMappingProps): ReactElement | null {
  const t = useT('importing');
  const own = moods.filter(({ pleasure }) => pleasure === null);
  const items = of === 'ownMoods' ? own : moods.filter(({ pleasure }) => pleasure !== null);
  const isFirstGroup = of === 'ownMoods' || own.length === 0;
  if (items.length === 0) return null;

  return (
    <ListGroup label={t(of)} footnote={isFirstGroup ? t('moodsNote') : undefined}>
      <PagedRows items={items}>
        {(mood) => (
          <MoodRow
            key={mood.name}
            {...mood}
            pleasure={ratings.get(mood.name) ?? mood.pleasure}
            onRate={(pleasure) => onChange(new Map(ratings).set(mood.name, pleasure))}
          />
        )}
      </PagedRows>
    </ListGroup>
  );
}

interface MoodRowProps extends NamedMood {
  onRate: (pleasure: number) => void;
}

function MoodRow({ name, count, pleasure, onRate }: MoodRowProps): ReactElement {
  const t = useT('importing');
  const locale = useLocale();
  const styles = useStyles();
  return (
    <ListRow
      label={name}
      detail={useT('common')('checkIns', { count })}
      value={pleasure === null ? t('unrated') : pleasureName(locale, pleasure)}
    >
      <Row spread role="radiogroup" aria-label={name} style={styles.levels}>
        {MOOD_LEVELS.map((level) => (
          <Press
            key={level}
            role="radio"
            aria-label={pleasureName(locale, level)}
            aria-checked={level === pleasure}
            haptic="tick"
            onPress={() => onRate(level)}
            style={[styles.level, level === pleasure && styles.chosen]}
          >
            {/* The water rises with Pleasure here, so that colour is not the only cue. */}
            <WaveGlyph mood={{ pleasure: level, arousal: null, dominance: level }} />
          </Press>
        ))}
      </Row>
    </ListRow>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  levels: { gap: 0 },
  level: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.pill },
  chosen: { borderColor: colours.primary },
}));
