import type { SkippedRow } from '@pado/core/transfer/problems';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { skipText } from '../../i18n/importWords';
import { useLocale, useT } from '../../i18n/useT';
import { PagedRows } from './PagedRows';

export function SkippedRows({ rows }: { rows: SkippedRow[] }): ReactElement | null {
  const t = useT('importing');
  const locale = useLocale();
  if (rows.length === 0) return null;
  return (
    <ListGroup label={t('skipped', { count: rows.length })} footnote={t('skippedNote')}>
      <PagedRows items={rows} first={3}>
        {(row, index) => (
          <ListRow key={index} label={t('row', { row: row.row })} detail={skipText(locale, row)} />
        )}
      </PagedRows>
    </ListGroup>
  );
}
