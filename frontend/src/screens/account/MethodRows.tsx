import type { SavedPasskey } from '@pado/core/api/passkeys';
import { useMutation } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { showToast } from '../../components/Toast';
import { useLocale, useT } from '../../i18n/useT';
import { attachPasskey, detachPasskey } from '../../services/account/manageAccount';
import { signInFailureText } from '../../services/account/signInFailureText';
import { useProfile, useSession } from '../../store/useSession';
import { useRouter } from '../routes';
import { RemoveButton } from './RemoveButton';
import { useDateOf } from './useDateOf';

export function EmailRow(): ReactElement {
  const t = useT('account');
  const router = useRouter();
  const { email } = useProfile();
  return (
    <ListRow
      icon={Mail}
      label={t(email ? 'email.label' : 'email.add')}
      detail={email ?? t('email.addBody')}
      onPress={() => router.navigate('ChangeEmail')}
    />
  );
}

interface PasskeyRowProps {
  passkey: SavedPasskey;
  isOnlyPasskey: boolean;
  onChange: () => unknown;
}

export function PasskeyRow({ passkey, isOnlyPasskey, onChange }: PasskeyRowProps): ReactElement {
  const t = useT('account');
  const date = useDateOf(passkey.createdAt);
  const phone = passkey.phoneName ?? t('unnamedPhone');
  const isLastWayIn = useProfile().email === null && isOnlyPasskey;
  return (
    <ListRow
      icon={KeyRound}
      label={t('passkey.label')}
      detail={`${phone} · ${date}`}
      trailing={
        !isLastWayIn && (
          <RemoveButton
            label={t('passkey.remove', { phone })}
            title={t('passkey.removeTitle')}
            body={t('passkey.removeBody')}
            remove={(session) => detachPasskey(session, passkey.id)}
            onRemoved={onChange}
          />
        )
      }
    />
  );
}

export function AddPasskeyRow({ onChange }: { onChange: () => unknown }): ReactElement | null {
  const t = useT('account');
  const locale = useLocale();
  const session = useSession();
  const add = useMutation({
    mutationFn: () => attachPasskey(session).then(onChange),
    onSettled: (_, error) => {
      const outcome = error ? signInFailureText(locale, error) : t('passkey.added');
      if (outcome) showToast(outcome);
    },
  });
  if (!session.device.passkeys.isSupported) return null;
  return (
    <ListRow
      icon={Plus}
      label={t('passkey.add')}
      detail={t('passkey.addBody')}
      disabled={add.isPending}
      onPress={add.mutate}
    />
  );
}
