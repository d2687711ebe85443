import type { TriggerGrade } from '@pado/core/analysis/trigger';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { useT } from '../../i18n/useT';

export function GradeBadge({ grade }: { grade: TriggerGrade }): ReactElement {
  const t = useT('triggers');
  return <Badge label={t(`grade.${grade}`)} tone={grade === 'strong' ? 'primary' : 'muted'} />;
}
