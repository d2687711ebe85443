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
export function KeyReminder(): ReactElement | null {
  const t = useT('sync');
  const hasLocked = useHasLocked();
  const isPutOff = useLocalValue(isUnlockPutOff).data;
  const code = useLocalValue(codeState).data;
  const putOff = useAction(putOffUnlock);
  if (hasLocked === undefined || isPutOff === undefined) return null;
  if (hasLocked && !isPutOff) {
    return (
      <KeyCard leadsTo="Unlock" title={t('unlockCard.title')} body={t('unlockCard.body')}>
        <IconButton bare icon={X} label={t('unlockCard.dismiss')} onPress={putOff.mutate} />
      </KeyCard>
    );
  }
  if (code !== 'unsaved') return null;
  return <KeyCard leadsTo="RecoveryCode" title={t('codeCard.title')} body={t('codeCard.body')} />;
}
