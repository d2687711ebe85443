import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useT } from '../../i18n/useT';
import { useClockReading } from '../../store/useClock';
import { space } from '../../theme/sizes';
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
  if (seconds > 0) {
    return (
      <Text tone="muted" centred tabular style={styles.countdown}>
        {t('code.resendIn', { seconds })}
      </Text>
    );
  }
  return (
    <>
      <Button
        compact
        look="plain"
        label={t('code.resend')}
        busy={resend.isPending}
        onPress={resend.mutate}
      />
      <SignInFailure error={resend.error} />
    </>
  );
}

const styles = StyleSheet.create({ countdown: { paddingVertical: space.md } });
