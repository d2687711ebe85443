import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { showToast } from '../../components/Toast';
import { useT } from '../../i18n/useT';
import { useClockReading } from '../../store/useClock';
import { SignInFailure } from './SignInFailure';

/** A new code cancels the last, so that one is given time to arrive. */
const WAIT_MS = 30_000;

export interface ResendButtonProps {
  sentAt: number;
  onResend: () => Promise<void>;
}

export function ResendButton({ sentAt, onResend }: ResendButtonProps): ReactElement {
  const t = useT('signIn');
  const seconds = useClockReading((clock) =>
    Math.max(0, Math.ceil((sentAt + WAIT_MS - clock.now()) / 1000)),
  );
  const resend = useMutation({
    mutationFn: onResend,
    onSuccess: () => showToast(t('code.resent')),
  });
  return (
    <>
      <Button
        compact
        look="plain"
        label={seconds > 0 ? t('code.resendIn', { seconds }) : t('code.resend')}
        disabled={seconds > 0}
        busy={resend.isPending}
        onPress={resend.mutate}
      />
      <SignInFailure error={resend.error} />
    </>
  );
}
