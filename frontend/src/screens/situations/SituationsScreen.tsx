import type { OwnSituation } from '@pado/core/model/situation';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Tag from 'lucide-react-native/icons/tag';
import Tags from 'lucide-react-native/icons/tags';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useT } from '../../i18n/useT';
import { useSession } from '../../store/useSession';
import { useSituationName } from '../../store/useSituationName';
import { useWatched } from '../../store/useWatched';
import { SituationSheet } from './SituationSheet';

export function SituationsScreen(): ReactElement {
  const t = useT('situations');
  const nameOf = useSituationName();
  const situations = useWatched(useSession().situations);
  const [sheet, setSheet] = useState<{ isOpen: boolean; situation?: OwnSituation }>({
    isOpen: false,
  });

  return (
    <Screen
      header={<Header title={t('title')} />}
      footer={<Button label={t('add')} onPress={() => setSheet({ isOpen: true })} />}
    >
      {situations.length === 0 ? (
        <EmptyState icon={Tags} title={t('emptyTitle')} body={t('emptyBody')} />
      ) : (
        <ListGroup footnote={t('footnote')}>
          {situations.map((situation) => (
            <ListRow
              key={situation.id}
              icon={situation.hidden ? EyeOff : Tag}
              label={nameOf(situation.id)}
              value={situation.hidden ? t('hidden') : undefined}
              onPress={() => setSheet({ isOpen: true, situation })}
            />
          ))}
        </ListGroup>
      )}
      <SituationSheet {...sheet} onClose={() => setSheet({ ...sheet, isOpen: false })} />
    </Screen>
  );
}
