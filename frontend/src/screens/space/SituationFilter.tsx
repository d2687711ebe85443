import type { SituationKey } from '@pado/core/model/situation';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { situationIcon } from '../../components/moodIcons';
import { Row } from '../../components/Stack';
import { useT } from '../../i18n/useT';
import { useSituationName } from '../../store/useSituationName';
import { space } from '../../theme/sizes';

interface SituationFilterProps {
  situations: SituationKey[];
  chosen: SituationKey | undefined;
  onChoose: (situation: SituationKey | undefined) => void;
}

export function SituationFilter({
  situations,
  chosen,
  onChoose,
}: SituationFilterProps): ReactElement | null {
  const t = useT('space');
  const nameOf = useSituationName();
  if (situations.length === 0) return null;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
      <Row role="radiogroup" aria-label={t('situation')} style={styles.chips}>
        <Chip exclusive label={t('all')} selected={!chosen} onPress={() => onChoose(undefined)} />
        {situations.map((key) => (
          <Chip
            key={key}
            exclusive
            icon={situationIcon(key)}
            label={nameOf(key)}
            selected={key === chosen}
            onPress={() => onChoose(key)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.lg },
  chips: { paddingHorizontal: space.lg },
});
