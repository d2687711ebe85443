import { EMAIL_CODE_DIGITS, EMAIL_CODE_MINUTES } from '@pado/core/api/auth';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { BackButton, Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { Caption, Heading, Text } from '../../components/Text';
import { useHardwareBack } from '../../components/useHardwareBack';
import { useT } from '../../i18n/useT';
import { failureCodeOf } from '../../services/api/ApiError';
import { space } from '../../theme/sizes';
import { CodeField } from './CodeField';
import { ResendButton, type ResendButtonProps } from './ResendButton';
import { SignInFailure } from './SignInFailure';

interface CodeStepProps extends ResendButtonProps {
  email: string;
  onSubmit: (code: string) => Promise<void>;
  onBack: () => void;
}

export function CodeStep({ email, onSubmit, onBack, ...resend }: CodeStepProps): ReactElement {
  const t = useT('signIn');
  const common = useT('common');
  const [code, setCode] = useState('');
  const verify = useMutation({
    mutationFn: onSubmit,
    // A code that never reached the server stays, to be sent again with one tap.
    onError: (error) => failureCodeOf(error) === 'code_refused' && setCode(''),
  });
  useHardwareBack(onBack);

  function enter(digits: string): void {
    if (verify.isPending) return;
    setCode(digits);
    if (digits.length === EMAIL_CODE_DIGITS) verify.mutate(digits);
    else verify.reset();
  }

  const footer = (
    <Button
      label={common('continue')}
      disabled={code.length < EMAIL_CODE_DIGITS}
      busy={verify.isPending}
      onPress={() => enter(code)}
    />
  );
  return (
    <Screen header={<Header left={<BackButton onPress={onBack} />} />} footer={footer}>
      <Column gap="sm" style={styles.introduction}>
        <Heading variant="title">{t('code.title')}</Heading>
        <Column>
          <Text tone="muted">{t('code.body', { digits: EMAIL_CODE_DIGITS })}</Text>
          <Text weight="semibold" maxScale="roomy">
            {email}
          </Text>
        </Column>
      </Column>
      <CodeField label={t('code.label')} code={code} onChange={enter} />
      <SignInFailure error={verify.error} />
      <ResendButton {...resend} />
      {!verify.error && (
        <Caption centred>{t('code.hint', { minutes: EMAIL_CODE_MINUTES })}</Caption>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { paddingVertical: space.sm } });
