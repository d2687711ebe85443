import type { LocalDate } from '@pado/core/time/localTime';
import { mean } from 'd3-array';
import type { ReactElement } from 'react';
import { Arrive } from '../../components/Arrive';
import { Card } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { Column } from '../../components/Stack';
import { listEntriesOn } from '../../database/entries';
import { useFormat, useT } from '../../i18n/useT';
import { useLocalQuery } from '../../store/useLocalQuery';
import { Takeaway } from '../insights/Takeaway';
import { EntryRow } from '../shared/EntryRow';

export function DayCard({ date }: { date: LocalDate }): ReactElement {
  const t = useT('calendar');
  const insights = useT('insights');
  const common = useT('common');
  const format = useFormat();
  const query = useLocalQuery({
    key: ['calendarDay', date],
    topics: ['entry', 'versions'],
    read: ({ db }) =>
      db.read(async (sql) => ({ day: date, entries: await listEntriesOn(sql, date) })),
    keepsPrevious: true,
  });

  return (
    <Arrive>
      <Card>
        <Loaded query={query}>
          {({ day, entries }) => {
            const pleasure = mean(entries, (entry) => entry.pleasure);
            const basis =
              pleasure === undefined
                ? [insights('noCheckIns')]
                : [
                    common('checkIns', { count: entries.length }),
                    t('average', { value: format.signed(pleasure) }),
                  ];
            return (
              <Column gap="xs">
                <Takeaway sentence={format.date(day, 'long')} basis={basis} />
                {entries.map((entry) => (
                  <EntryRow key={entry.id} entry={entry} />
                ))}
              </Column>
            );
          }}
        </Loaded>
      </Card>
    </Arrive>
  );
}
