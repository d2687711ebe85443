import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useT } from '../../i18n/useT';
import { leaveAccount } from '../../services/account/manageAccount';
import { useProfile } from '../../store/useSession';
import { useUnsentCount } from '../../store/useSync';
import { useAction } from '../shared/useAction';

export function SignOutRow(): ReactElement {
  const t = useT('account');
  const { email } = useProfile();
  const [isAsking, setIsAsking] = useState(false);
  const signOut = useAction(leaveAccount);
  const count = useUnsentCount();
  return (
    <>
      <ListRow icon={LogOut} label={t('signOut.label')} onPress={() => setIsAsking(true)} />
      <ConfirmSheet
        isOpen={isAsking}
        title={t('signOut.title')}
        body={t('signOut.body')}
        busy={signOut.isPending}
        confirm={{ label: t('signOut.label'), onPress: signOut.mutate }}
        onClose={() => setIsAsking(false)}
      >
        {count > 0 && <Notice isError icon={CloudOff} text={t('signOut.unsent', { count })} />}
        {email === null && <Notice icon={KeyRound} text={t('signOut.passkeyOnly')} />}
      </ConfirmSheet>
    </>
  );
}
