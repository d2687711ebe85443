import { BUILT_IN_SITUATIONS, type SituationKey } from '@pado/core/model/situation';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { situationIcon } from '../../components/moodIcons';
import { Press } from '../../components/Press';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useT } from '../../i18n/useT';
import { useSession } from '../../store/useSession';
import { useSituationName } from '../../store/useSituationName';
import { useWatched } from '../../store/useWatched';
import { radius, size, space } from '../../theme/sizes';
import { themedStyles } from '../../theme/themedStyles';
import { toggled } from '../shared/toggled';
import type { Editor } from './useEditor';

/** The eight situations as tiles, and the user's own in a row beneath. */
export function SituationPicker({ editor }: { editor: Editor }): ReactElement {
  const t = useT('checkIn');
  const styles = useStyles();
  const nameOf = useSituationName();
  const chosen = useStore(editor.draft, (draft) => draft.situations);
  // A hidden situation that this entry already had stays on offer while it is edited.
  const [chosenAtFirst] = useState(chosen);
  const own = useWatched(useSession().situations).filter(
    ({ id, hidden }) => !hidden || chosenAtFirst.includes(id),
  );
  const toggle = (key: SituationKey): void =>
    editor.draft.setState({ situations: toggled(chosen, key) });

  return (
    <Column gap="sm" role="group" aria-label={t('situations')}>
      <Row wrap style={styles.tiles}>
        {BUILT_IN_SITUATIONS.map((key) => {
          const isChosen = chosen.includes(key);
          const tone = isChosen ? 'primary' : 'ink';
          return (
            <Press
              key={key}
              role="checkbox"
              aria-checked={isChosen}
              haptic="tick"
              onPress={() => toggle(key)}
              style={[styles.tile, isChosen && styles.chosen]}
            >
              <Icon of={situationIcon(key)} tone={tone} size={size.controlIcon} />
              <Text variant="caption" weight={isChosen ? 'semibold' : 'regular'} tone={tone}>
                {nameOf(key)}
              </Text>
            </Press>
          );
        })}
      </Row>
      {own.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.edgeToEdge}
          contentContainerStyle={styles.ownRow}
        >
          {own.toReversed().map(({ id }) => (
            <Chip
              key={id}
              label={nameOf(id)}
              selected={chosen.includes(id)}
              onPress={() => toggle(id)}
            />
          ))}
        </ScrollView>
      )}
    </Column>
  );
}

const useStyles = themedStyles(({ surfaces, gutter, textScale }) => ({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexBasis: textScale > 1.1 ? '40%' : '20%',
    minHeight: size.button,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: space.sm,
    paddingBottom: space.xs,
    borderRadius: radius.control,
    ...surfaces.outlined,
  },
  chosen: surfaces.chosen,
  edgeToEdge: { marginHorizontal: -gutter },
  ownRow: { gap: space.sm, paddingHorizontal: gutter },
}));
