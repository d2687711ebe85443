import type { ReactElement } from 'react';
import { showToast } from '../../components/Toast';
import { useT } from '../../i18n/useT';
import { changeEmail } from '../../services/account/manageAccount';
import type { EmailProof } from '../../services/account/signIn';
import { useProfile, useSession } from '../../store/useSession';
import type { ScreenProps } from '../routes';
import { ProveEmail } from '../signIn/ProveEmail';

export function ChangeEmailScreen({ navigation }: ScreenProps<'ChangeEmail'>): ReactElement {
  const t = useT('account');
  const session = useSession();
  const purpose = useProfile().email ? 'change' : 'add';

  async function save(proof: EmailProof): Promise<void> {
    await changeEmail(session, proof);
    showToast(t('email.saved'));
    navigation.popTo('Account');
  }

  return (
    <ProveEmail title={t(`email.${purpose}`)} body={t(`email.${purpose}Body`)} onProof={save} />
  );
}
