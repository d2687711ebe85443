import { addDays, type DateRange, type LocalDate } from '@pado/core/time/localTime';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Press } from '../../components/Press';
import { Row } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
import { useT } from '../../i18n/useT';
import { size, space } from '../../theme/sizes';
import { JumpSheet } from './JumpSheet';

export type PeriodUnit = 'week' | 'month' | 'year';

interface PeriodStepperProps {
  unit: PeriodUnit;
  range: DateRange;
  /** The dates that can be reached. */
  bounds: DateRange;
  title: string;
  detail?: string;
  /** Gets a date in the period to show. */
  onGo: (date: LocalDate) => void;
}

/** Arrows to the periods on either side, and a title that opens the whole history. */
export function PeriodStepper({
  unit,
  range,
  bounds,
  title,
  detail,
  onGo,
}: PeriodStepperProps): ReactElement {
  const t = useT('insights');
  const [jump, setJump] = useState<{ isOpen: boolean; browsed: LocalDate }>();
  const browse = (browsed: LocalDate) => setJump({ isOpen: true, browsed });
  const close = () => setJump((last) => last && { ...last, isOpen: false });

  return (
    <Row style={styles.stepper}>
      <IconButton
        bare
        icon={ChevronLeft}
        label={t(`${unit}.previous`)}
        disabled={range.start <= bounds.start}
        onPress={() => onGo(addDays(range.start, -1))}
      />
      <Press
        aria-label={[title, detail, t('jump')].filter(Boolean).join(', ')}
        onPress={() => browse(range.end)}
        style={styles.title}
      >
        <Row gap="xs" style={styles.line}>
          <Text variant="subheading" centred maxScale="roomy">
            {title}
          </Text>
          <Icon of={ChevronDown} tone="muted" size={size.smallIcon} />
        </Row>
        {detail !== undefined && (
          <Caption centred maxScale="roomy">
            {detail}
          </Caption>
        )}
      </Press>
      <IconButton
        bare
        icon={ChevronRight}
        label={t(`${unit}.next`)}
        disabled={range.end >= bounds.end}
        onPress={() => onGo(addDays(range.end, 1))}
      />
      {jump && (
        <JumpSheet
          {...jump}
          picks={unit === 'year' ? 'year' : 'month'}
          onBrowse={browse}
          onClose={close}
          onPick={(date) => {
            close();
            onGo(date);
          }}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { gap: 0, marginHorizontal: -space.sm, marginVertical: -space.xs },
  title: { flex: 1, minHeight: size.touch, justifyContent: 'center' },
  line: { justifyContent: 'center' },
});
