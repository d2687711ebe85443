import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useFormat, useT } from '../../i18n/useT';
import type { ImportPreview } from '../../services/transfer/importing';
import { HistoryCard } from './HistoryCard';

interface FileSummaryProps extends ImportPreview {
  isRestoring: boolean;
  onRestore: (isRestoring: boolean) => void;
}

export function FileSummary(props: FileSummaryProps): ReactElement {
  const { name, file, span, counts, isRestoring, onRestore } = props;
  const t = useT('importing');
  const format = useFormat();
  const isAllNew = counts.new === file.entries.length;
  const kinds = (['new', 'present', 'healthDays'] as const).filter(
    (kind) => counts[kind] > 0 && !(kind === 'new' && isAllNew),
  );
  return (
    <>
      <HistoryCard count={file.entries.length} span={span} />
      <ListGroup>
        <ListRow label={t(`origin.${file.origin}`)} detail={name} />
        {kinds.map((kind) => (
          <ListRow key={kind} label={t(kind)} value={format.number(counts[kind])} />
        ))}
        {counts.deleted > 0 && (
          <SwitchRow
            label={t('restore', { count: counts.deleted })}
            isOn={isRestoring}
            onChange={onRestore}
          />
        )}
      </ListGroup>
    </>
  );
}
