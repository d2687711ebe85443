import type { ListedEntry } from '@pado/core/model/entry';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { WaveGlyph } from '../../components/wave/WaveGlyph';
import { feelingName } from '../../i18n/moodWords';
import { useFormat, useLocale, useT } from '../../i18n/useT';
import { useSituationName } from '../../store/useSituationName';
import { space } from '../../theme/sizes';
import { useTheme } from '../../theme/Theme';

const MARKS = { local: CloudOff, conflict: Copy, locked: Lock };
const NOTE_PREVIEW_LENGTH = 200;

function Mark({ of }: { of: keyof typeof MARKS }): ReactElement {
  const t = useT('common');
  return (
    <View role="img" aria-label={t(`entry.${of}`)}>
      <Icon of={MARKS[of]} tone={of === 'conflict' ? 'danger' : 'muted'} size={14} />
    </View>
  );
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
      <Text variant="caption" tone="muted">
        {showsDate && `${format.date(entry.localDate, 'day')} · `}
        {format.time(entry)}
      </Text>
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
        {situations !== '' && (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {situations}
          </Text>
        )}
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
