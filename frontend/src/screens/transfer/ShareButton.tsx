import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/Toast';
import { useT } from '../../i18n/useT';
import type { Session } from '../../services/session/Session';
import { useSession } from '../../store/useSession';

interface ShareButtonProps {
  label: string;
  doneText: string;
  disabled?: boolean;
  /** Makes a file and offers it. False when the user thought better of it. */
  share: (session: Session) => Promise<boolean>;
}

export function ShareButton({ doneText, share, ...button }: ShareButtonProps): ReactElement {
  const t = useT('exporting');
  const session = useSession();
  const sharing = useMutation({
    mutationFn: () => share(session),
    onSuccess: (wasShared) => wasShared && showToast(doneText),
  });
  return (
    <>
      {sharing.isError && <Notice isError text={t('failed')} />}
      <Button {...button} icon={Share} busy={sharing.isPending} onPress={sharing.mutate} />
    </>
  );
}
