import type { Trigger } from '@pado/core/analysis/trigger';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useT } from '../../i18n/useT';
import { useRouter } from '../routes';
import { factorIcon } from './factorIcon';
import { useTriggerWords } from './useTriggerWords';

interface OverlapListProps {
  trigger: Trigger;
  /** A factor that is one of these opens its own evidence. */
  allTriggers: Trigger[];
}

export function OverlapList({ trigger, allTriggers }: OverlapListProps): ReactElement {
  const t = useT('triggers');
  const words = useTriggerWords();
  const router = useRouter();
  const openerOf = (triggerId: string) =>
    allTriggers.some(({ id }) => id === triggerId)
      ? () => router.push('TriggerDetail', { triggerId })
      : undefined;

  return (
    <ListGroup label={t('detail.overlaps')}>
      {trigger.overlaps.length === 0 && <ListRow label={t('detail.noOverlaps')} />}
      {trigger.overlaps.map(({ factor, role, relation, count }) => (
        <ListRow
          key={factor.id}
          icon={factorIcon(factor)}
          label={words.name(factor)}
          value={role === 'accompanies' ? undefined : t(`detail.role.${role}`)}
          detail={t(`detail.relation.${relation}`, { shared: count, n: trigger.n })}
          onPress={openerOf(factor.id)}
        />
      ))}
    </ListGroup>
  );
}
