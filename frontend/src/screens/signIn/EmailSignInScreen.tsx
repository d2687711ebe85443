import type { ReactElement } from 'react';
import { useT } from '../../i18n/useT';
import { signInWithCode } from '../../services/account/signIn';
import { useApp } from '../../store/useApp';
import { ProveEmail } from './ProveEmail';

export function EmailSignInScreen(): ReactElement {
  const t = useT('signIn');
  const app = useApp();
  return (
    <ProveEmail
      title={t('email.title')}
      body={t('email.body')}
      onProof={(proof) => signInWithCode(app, proof)}
    />
  );
}
