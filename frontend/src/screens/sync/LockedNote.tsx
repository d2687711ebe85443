import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { readEntryCopy } from '../../database/copies';
import { useT } from '../../i18n/useT';
import { useSyncFact } from '../../store/useSync';
import { useRouter } from '../routes';
import { CardTitle } from './CardTitle';

/** Stands in for an entry's note or place while this phone lacks the key to it. */
export function LockedNote({ entryId }: { entryId: string }): ReactElement | null {
  const t = useT('sync');
  const router = useRouter();
  const copy = useSyncFact(`copy:${entryId}`, (sql) => readEntryCopy(sql, entryId));
  const { note, location } = copy?.row.sealed ?? {};
  if (!note && !location) return null;
  const onePart = note ? 'note' : 'place';
  return (
    <Card>
      <CardTitle icon={Lock} text={t(`locked.${note && location ? 'both' : onePart}`)} />
      <Text tone="muted">{t('locked.body')}</Text>
      <Button
        compact
        look="tinted"
        label={t('enterCode')}
        onPress={() => router.navigate('Unlock')}
      />
    </Card>
  );
}
