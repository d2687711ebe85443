import type { ListedEntry } from '@pado/core/model/entry';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { Column, Row } from '../../components/Stack';
import { Caption, Heading, Text } from '../../components/Text';
import { listEntriesOn } from '../../database/entries';
import { useT } from '../../i18n/useT';
import { useToday } from '../../store/useClock';
import { useLocalQuery } from '../../store/useLocalQuery';
import { EntryRow } from '../shared/EntryRow';

function TodaysEntries({ entries }: { entries: ListedEntry[] }): ReactElement {
  const t = useT('home');
  const common = useT('common');
  return (
    <Column gap="xs">
      <Row spread wrap>
        <Heading>{common('today')}</Heading>
        <Caption>
          {entries.length > 0 ? common('checkIns', { count: entries.length }) : t('emptyTitle')}
        </Caption>
      </Row>
      {entries.length === 0 && <Text tone="muted">{t('emptyBody')}</Text>}
      {entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} />
      ))}
    </Column>
  );
}

export function TodayCard(): ReactElement {
  const today = useToday();
  const query = useLocalQuery({
    key: ['todaysEntries', today],
    topics: ['entry', 'versions'],
    read: ({ db }) => db.read((sql) => listEntriesOn(sql, today)),
  });
  return (
    <Card>
      <Loaded query={query}>{(entries) => <TodaysEntries entries={entries} />}</Loaded>
    </Card>
  );
}
