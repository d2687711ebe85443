import { lastDays, type DateRange } from '@pado/core/time/localTime';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Segments } from '../../components/Segments';
import { useT } from '../../i18n/useT';
import { useDevice } from '../../store/useApp';
import { useToday } from '../../store/useClock';

const PRESET_DAYS = [14, 30, 90];

interface ReportPeriodProps {
  range: DateRange;
  /** The whole history. */
  span: DateRange;
  footnote?: string;
  onChange: (range: DateRange) => void;
}

export function ReportPeriod({ range, span, footnote, onChange }: ReportPeriodProps): ReactElement {
  const t = useT('sharedReport');
  const common = useT('common');
  const today = useToday();
  const { DateTimeField } = useDevice();
  const presets = [
    ...PRESET_DAYS.map((count) => ({
      label: common('days', { count }),
      ...lastDays(count, today),
    })),
    { label: t('screen.everything'), ...span },
  ];

  // Moving one end past the other takes it along, so the period is never back to front.
  const move = {
    start: (start: string) => onChange({ start, end: start > range.end ? start : range.end }),
    end: (end: string) => onChange({ start: end < range.start ? end : range.start, end }),
  };

  return (
    <Section label={t('screen.period')}>
      <Segments
        label={t('screen.period')}
        options={presets.map(({ label }, value) => ({ label, value }))}
        value={presets.findIndex(({ start, end }) => start === range.start && end === range.end)}
        onChange={(index) => onChange(presets[index] ?? range)}
      />
      <ListGroup footnote={footnote}>
        {(['start', 'end'] as const).map((side) => (
          <ListRow
            key={side}
            label={t(`screen.${side}`)}
            trailing={
              <DateTimeField
                mode="date"
                label={t(`screen.${side}`)}
                value={range[side]}
                max={today}
                onChange={move[side]}
              />
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}
