import { allSituationKeys } from '@pado/core/model/situation';
import { OCTANTS } from '@pado/core/mood/feelings';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { situationIcon } from '../../components/moodIcons';
import { SectionLabel } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { Column, Row } from '../../components/Stack';
import { useT } from '../../i18n/useT';
import type { HistoryChoices } from '../../services/entries/historyFilter';
import { useSession } from '../../store/useSession';
import { useSituationName } from '../../store/useSituationName';
import { useWatched } from '../../store/useWatched';
import { toggled } from '../shared/toggled';

export interface ChoicesProps {
  choices: HistoryChoices;
  onChange: (choices: HistoryChoices) => void;
}

interface FilterSheetProps extends ChoicesProps {
  isOpen: boolean;
  onClose: () => void;
}

export function FilterSheet({ choices, onChange, ...sheet }: FilterSheetProps): ReactElement {
  const t = useT('history');
  const mood = useT('mood');
  const nameOf = useSituationName();
  const own = useWatched(useSession().situations);
  const { feelings, situations } = choices;

  return (
    <Sheet {...sheet} title={t('filters')}>
      <SectionLabel>{t('byFeeling')}</SectionLabel>
      <Row wrap>
        {OCTANTS.map((octant) => (
          <Chip
            key={octant}
            label={mood(`feeling.${octant}`)}
            selected={feelings.includes(octant)}
            onPress={() => onChange({ ...choices, feelings: toggled(feelings, octant) })}
          />
        ))}
      </Row>
      <SectionLabel>{t('bySituation')}</SectionLabel>
      <Row wrap>
        {allSituationKeys(own).map((key) => (
          <Chip
            key={key}
            icon={situationIcon(key)}
            label={nameOf(key)}
            selected={situations.includes(key)}
            onPress={() => onChange({ ...choices, situations: toggled(situations, key) })}
          />
        ))}
      </Row>
      <Row>
        <Button
          look="soft"
          label={t('reset')}
          onPress={() => onChange({ ...choices, feelings: [], situations: [] })}
        />
        <Column grow>
          <Button label={useT('common')('done')} onPress={sheet.onClose} />
        </Column>
      </Row>
    </Sheet>
  );
}
