import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useT } from '../../i18n/useT';
import { codeState } from '../../services/sync/keys';
import { isUnlockPutOff, putOffUnlock } from '../../services/sync/recovery';
import { useLocalValue } from '../../store/useLocalQuery';
import { useHasLocked } from '../../store/useSync';
import { useRouter } from '../routes';
import { useAction } from '../shared/useAction';
import { CardTitle } from './CardTitle';

/** One at a time. Unlocking comes first, since the code entered then covers this phone too. */
export function KeyCards(): ReactElement | null {
  const hasLocked = useHasLocked();
  const isPutOff = useLocalValue(isUnlockPutOff).data;
  const code = useLocalValue(codeState).data;
  if (hasLocked === undefined || isPutOff === undefined) return null;
  if (hasLocked && !isPutOff) return <UnlockCard />;
  return code === 'unsaved' ? <SaveCodeCard /> : null;
}

function UnlockCard(): ReactElement {
  const t = useT('sync');
  const router = useRouter();
  const putOff = useAction(putOffUnlock);
  return (
    <Card>
      <CardTitle icon={Lock} text={t('unlockCard.title')}>
        <IconButton bare icon={X} label={t('unlockCard.dismiss')} onPress={() => putOff.mutate()} />
      </CardTitle>
      <Text tone="muted">{t('unlockCard.body')}</Text>
      <Button
        compact
        look="tinted"
        label={t('enterCode')}
        onPress={() => router.navigate('Unlock')}
      />
    </Card>
  );
}

function SaveCodeCard(): ReactElement {
  const t = useT('sync');
  const router = useRouter();
  return (
    <Card>
      <CardTitle icon={KeyRound} text={t('codeCard.title')} />
      <Text tone="muted">{t('codeCard.body')}</Text>
      <Button
        compact
        look="tinted"
        label={t('codeCard.action')}
        onPress={() => router.navigate('RecoveryCode')}
      />
    </Card>
  );
}
