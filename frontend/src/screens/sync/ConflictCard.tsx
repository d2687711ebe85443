import type { Entry } from '@pado/core/model/entry';
import { AXES } from '@pado/core/mood/draft';
import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
import { useFormat, useT } from '../../i18n/useT';
import { readRival, settleConflict, type Verdict } from '../../services/sync/conflicts';
import { codeState } from '../../services/sync/keys';
import { useLocalQuery } from '../../store/useLocalQuery';
import { space } from '../../theme/sizes';
import { useRouter } from '../routes';
import { EntrySummary } from '../shared/EntrySummary';
import { useAction } from '../shared/useAction';
import { CardTitle } from './CardTitle';

/** Shows the version of an entry that lost to the one on screen, and asks which to keep. */
export function ConflictCard({ entryId }: { entryId: string }): ReactElement | null {
  const t = useT('sync');
  const common = useT('common');
  const settle = useAction(settleConflict);
  const rival = useLocalQuery({
    key: ['rival', entryId],
    topics: ['versions', codeState.topic],
    read: (session) => readRival(session, entryId),
  }).data;
  if (!rival) return null;

  const choose = (choice: Verdict['choice']) => () => settle.mutate({ entryId, rival, choice });
  return (
    <Card>
      <CardTitle icon={Copy} text={common('entry.conflict')} />
      <Text tone="muted">{t(rival.entry ? 'conflict.edited' : 'conflict.deleted')}</Text>
      {rival.entry && <OtherVersion entry={rival.entry} isNoteLocked={rival.isNoteLocked} />}
      <Row wrap>
        <Button
          compact
          look="tinted"
          label={t('conflict.keep')}
          onPress={choose('keep')}
          style={styles.choice}
        />
        <Button
          compact
          look={rival.entry ? 'soft' : 'danger'}
          label={rival.entry ? t('conflict.useOther') : common('delete')}
          onPress={choose('useOther')}
          style={styles.choice}
        />
      </Row>
    </Card>
  );
}

function OtherVersion({
  entry,
  isNoteLocked,
}: {
  entry: Entry;
  isNoteLocked: boolean;
}): ReactElement {
  const t = useT('sync');
  const mood = useT('mood');
  const format = useFormat();
  const router = useRouter();
  const figures = AXES.flatMap((axis) => {
    const value = entry[axis];
    return value === null ? [] : `${mood(`axis.${axis}.name`)} ${format.signed(value)}`;
  });
  return (
    <Card look="soft" style={styles.other}>
      <Column>
        <EntrySummary
          entry={{ ...entry, note: null, updatedAt: 0, syncState: 'synced', isLocked: false }}
        />
        <View style={styles.figures}>
          {figures.map((figure) => (
            <Caption key={figure}>{figure}</Caption>
          ))}
        </View>
      </Column>
      {isNoteLocked ? (
        <Button
          compact
          look="plain"
          icon={Lock}
          label={t('locked.note')}
          onPress={() => router.navigate('Unlock')}
        />
      ) : (
        <Text selectable tone={entry.note ? 'ink' : 'muted'}>
          {entry.note || t('conflict.noNote')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  other: { paddingTop: space.sm },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  choice: { flexGrow: 1, minWidth: '40%' },
});
