import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { useT } from '../../i18n/useT';
import { codeState } from '../../services/sync/keys';
import { isUnlockPutOff, putOffUnlock } from '../../services/sync/recovery';
import { useLocalValue } from '../../store/useLocalQuery';
import { useHasLocked } from '../../store/useSync';
import { useAction } from '../shared/useAction';
import { KeyCard } from './KeyCard';

/** One at a time. Unlocking comes first, since the code entered then covers this phone too. */
function useKeyTask(): 'unlock' | 'saveCode' | null {
  const hasLocked = useHasLocked();
  const isPutOff = useLocalValue(isUnlockPutOff).data;
  const code = useLocalValue(codeState).data;
  if (hasLocked === undefined || isPutOff === undefined) return null;
  if (hasLocked && !isPutOff) return 'unlock';
  return code === 'unsaved' ? 'saveCode' : null;
}

export function UnlockReminder(): ReactElement | null {
  const t = useT('sync');
  const putOff = useAction(putOffUnlock);
  if (useKeyTask() !== 'unlock') return null;
  return (
    <KeyCard leadsTo="Unlock" title={t('unlockCard.title')} body={t('unlockCard.body')}>
      <IconButton bare atEnd icon={X} label={t('unlockCard.dismiss')} onPress={putOff.mutate} />
    </KeyCard>
  );
}

export function SaveCodeReminder(): ReactElement | null {
  const t = useT('sync');
  if (useKeyTask() !== 'saveCode') return null;
  return <KeyCard leadsTo="RecoveryCode" title={t('codeCard.title')} body={t('codeCard.body')} />;
}
