import type { ListedEntry } from '@pado/core/model/entry';
import { addDays, type LocalDate } from '@pado/core/time/localTime';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
import { WaveGlyph } from '../../components/wave/WaveGlyph';
import { feelingName } from '../../i18n/moodWords';
import { useFormat, useLocale, useT } from '../../i18n/useT';
import { useToday } from '../../store/useClock';
import { useSituationName } from '../../store/useSituationName';
import { size, space } from '../../theme/sizes';
import { useTheme } from '../../theme/Theme';

const MARKS = { local: CloudOff, conflict: Copy, locked: Lock };
const NOTE_PREVIEW_LENGTH = 200;

function Mark({ of }: { of: keyof typeof MARKS }): ReactElement {
  const t = useT('common');
  return (
    <View role="img" aria-label={t(`entry.${of}`)}>
      <Icon of={MARKS[of]} tone={of === 'conflict' ? 'danger' : 'muted'} size={size.tinyIcon} />
    </View>
  );
}

function DatePrefix({ date }: { date: LocalDate }): string {
  const needsYear = date <= addDays(useToday(), -365);
  return `${useFormat().date(date, needsYear ? 'dayWithYear' : 'day')} · `;
}

export interface EntrySummaryProps {
  entry: ListedEntry;
  /** For lists that are not grouped by day. */
  showsDate?: boolean;
}

export function EntrySummary({ entry, showsDate }: EntrySummaryProps): ReactElement {
  const locale = useLocale();
  const format = useFormat();
  const { isTextLarge } = useTheme();
  const situations = entry.situations.map(useSituationName()).join(' · ');
  const when = (
    <Row gap="xs">
      {entry.isLocked && <Mark of="locked" />}
      {entry.syncState !== 'synced' && <Mark of={entry.syncState} />}
      <Caption>
        {showsDate && <DatePrefix date={entry.localDate} />}
        {format.time(entry)}
      </Caption>
    </Row>
  );

  return (
    <Row gap="md" style={styles.row}>
      <WaveGlyph mood={entry} />
      <Column grow>
        <Row spread>
          <Text weight="semibold">{feelingName(locale, entry)}</Text>
          {!isTextLarge && when}
        </Row>
        {isTextLarge && when}
        {situations !== '' && <Caption numberOfLines={1}>{situations}</Caption>}
        {entry.note ? (
          <Text variant="caption" numberOfLines={2}>
            {entry.note.slice(0, NOTE_PREVIEW_LENGTH)}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.sm } });
