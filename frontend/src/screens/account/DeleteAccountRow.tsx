import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useLocale, useT } from '../../i18n/useT';
import { eraseAccount } from '../../services/account/manageAccount';
import { failureText } from '../../services/api/failureText';
import { useSession } from '../../store/useSession';
import { useRouter } from '../routes';

export function DeleteAccountRow(): ReactElement {
  const t = useT('account');
  const locale = useLocale();
  const router = useRouter();
  const session = useSession();
  const [isAsking, setIsAsking] = useState(false);
  const deletion = useMutation({ mutationFn: () => eraseAccount(session) });

  function ask(): void {
    deletion.reset();
    setIsAsking(true);
  }

  return (
    <>
      <ListRow isDestructive icon={Trash} label={t('delete.label')} onPress={ask} />
      <ConfirmSheet
        isDestructive
        isOpen={isAsking}
        title={t('delete.title')}
        body={t('delete.body')}
        busy={deletion.isPending}
        confirm={{ label: t('delete.confirm'), onPress: deletion.mutate }}
        onClose={() => setIsAsking(false)}
      >
        <Notice text={t('delete.subscription')} />
        <Button
          look="tinted"
          icon={Upload}
          label={t('delete.exportFirst')}
          onPress={() => router.navigate('Export')}
        />
        {deletion.error && <Notice isError text={failureText(locale, deletion.error)} />}
      </ConfirmSheet>
    </>
  );
}
