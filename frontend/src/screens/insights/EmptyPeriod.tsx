import type { DateRange, LocalDate } from '@pado/core/time/localTime';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { readNeighbours } from '../../database/loggedDays';
import { useFormat, useT } from '../../i18n/useT';
import { useLocalQuery } from '../../store/useLocalQuery';
import type { PeriodUnit } from './PeriodStepper';
import { Takeaway } from './Takeaway';

const SIDES = [
  { side: 'before', icon: ArrowLeftToLine },
  { side: 'after', icon: ArrowRightToLine },
] as const;

interface EmptyPeriodProps {
  unit: PeriodUnit;
  range: DateRange;
  onGo: (date: LocalDate) => void;
}

/** Crosses a silence of any length in one tap. */
export function EmptyPeriod({ unit, range, onGo }: EmptyPeriodProps): ReactElement {
  const t = useT('insights');
  const format = useFormat();
  const query = useLocalQuery({
    key: ['neighbouringDays', range],
    topics: ['entry'],
    read: ({ db }) => db.read((sql) => readNeighbours(sql, range)),
    keepsPrevious: true,
  });
  return (
    <Card>
      <Takeaway sentence={t(`${unit}.empty`)} basis={[t('nearest')]} />
      <Loaded query={query}>
        {(neighbours) =>
          SIDES.map(({ side, icon }) => {
            const date = neighbours[side];
            if (!date) return null;
            const label = t('goTo', { date: format.date(date, 'dayWithYear') });
            return (
              <Button
                key={side}
                compact
                look="tinted"
                icon={icon}
                label={label}
                onPress={() => onGo(date)}
              />
            );
          })
        }
      </Loaded>
    </Card>
  );
}
