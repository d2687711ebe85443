import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { useT } from '../../i18n/useT';
import type { Session } from '../../services/session/Session';
import { useAction } from '../shared/useAction';

interface RemoveButtonProps {
  label: string;
  title: string;
  body: string;
  remove: (session: Session) => Promise<unknown>;
  onRemoved: () => unknown;
}

export function RemoveButton({
  label,
  remove,
  onRemoved,
  ...question
}: RemoveButtonProps): ReactElement {
  const t = useT('account');
  const [isAsking, setIsAsking] = useState(false);
  const removal = useAction(async (session) => {
    await remove(session);
    setIsAsking(false);
    await onRemoved();
  });
  return (
    <>
      <IconButton bare atEnd icon={X} label={label} onPress={() => setIsAsking(true)} />
      <ConfirmSheet
        {...question}
        isDestructive
        isOpen={isAsking}
        busy={removal.isPending}
        confirm={{ label: t('remove'), onPress: removal.mutate }}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
