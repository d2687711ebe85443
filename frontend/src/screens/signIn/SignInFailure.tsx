import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { useLocale } from '../../i18n/useT';
import { signInFailureText } from '../../services/account/signInFailureText';

export function SignInFailure({ error }: { error: Error | null }): ReactElement | null {
  const text = signInFailureText(useLocale(), error);
  return text ? <Notice isError text={text} /> : null;
}
