import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Sheet, type SheetProps } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useT } from '../../i18n/useT';
import { signInWithPasskey, signUpWithPasskey } from '../../services/account/signIn';
import { useApp } from '../../store/useApp';
import { SignInFailure } from './SignInFailure';

const WAYS = [
  { name: 'signIn', look: 'primary', run: signInWithPasskey },
  { name: 'signUp', look: 'soft', run: signUpWithPasskey },
] as const;

/** It has to ask: a phone will not say whether it holds a passkey until the user is involved. */
export function PasskeySheet({ isOpen, onClose }: Omit<SheetProps, 'title'>): ReactElement {
  const t = useT('signIn');
  const app = useApp();
  const attempt = useMutation({ mutationFn: ({ run }: (typeof WAYS)[number]) => run(app) });

  function close(): void {
    attempt.reset();
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} title={t('passkey.title')} onClose={close}>
      <Text tone="muted">{t('passkey.body')}</Text>
      <SignInFailure error={attempt.error} />
      {WAYS.map((way) => (
        <Button
          key={way.name}
          look={way.look}
          label={t(`passkey.${way.name}`)}
          busy={attempt.isPending && attempt.variables === way}
          disabled={attempt.isPending && attempt.variables !== way}
          onPress={() => attempt.mutate(way)}
        />
      ))}
    </Sheet>
  );
}
