import type { LocalDate } from '@pado/core/time/localTime';
import { mean } from 'd3-array';
import { useEffect, useState, type ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { Card } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { Column } from '../../components/Stack';
import { listEntriesOn } from '../../database/entries';
import { useFormat, useT } from '../../i18n/useT';
import { useLocalQuery } from '../../store/useLocalQuery';
import type { SegmentProps } from '../insights/SegmentProps';
import { Takeaway } from '../insights/Takeaway';
import { EntryRow } from '../shared/EntryRow';

/** The heading and the first entry. */
const GLIMPSE_HEIGHT = 150;

/** A day's entries. On a small screen they would open out of sight, so the page moves up. */
export function DayCard({
  date,
  onReveal,
}: { date: LocalDate } & Pick<SegmentProps, 'onReveal'>): ReactElement {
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

  const [depth, setDepth] = useState(0);
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    setDepth(layout.y + Math.min(layout.height, GLIMPSE_HEIGHT));
  useEffect(() => onReveal(depth), [onReveal, depth, date]);

  return (
    <View onLayout={measure}>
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
    </View>
  );
}
