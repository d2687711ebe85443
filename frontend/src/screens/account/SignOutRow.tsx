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

function UnsentWarning(): ReactElement | null {
  const t = useT('account');
  const count = useUnsentCount();
  return count > 0 ? (
    <Notice isError icon={CloudOff} text={t('signOut.unsent', { count })} />
  ) : null;
}

export function SignOutRow(): ReactElement {
  const t = useT('account');
  const { email } = useProfile();
  const [isAsking, setIsAsking] = useState(false);
  const signOut = useAction(leaveAccount);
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
        <UnsentWarning />
        {email === null && <Notice icon={KeyRound} text={t('signOut.passkeyOnly')} />}
      </ConfirmSheet>
    </>
  );
}
