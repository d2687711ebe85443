import { zodResolver } from '@hookform/resolvers/zod';
import { requestEmailCode } from '@pado/core/api/auth';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Introduction } from '../../components/Introduction';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useT } from '../../i18n/useT';
import { SignInFailure } from './SignInFailure';

const resolver = zodResolver(requestEmailCode.request.pick({ email: true }));

interface AddressStepProps {
  title: string;
  body: string;
  email: string;
  onSend: (email: string) => Promise<void>;
}

export function AddressStep({ title, body, email, onSend }: AddressStepProps): ReactElement {
  const t = useT('signIn');
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { email } });
  const { field, fieldState } = useController({ control, name: 'email' });
  const send = useMutation({ mutationFn: onSend });
  const submit = (): void =>
    void handleSubmit((form) => send.isPending || send.mutate(form.email))();

  return (
    <Screen
      header={<Header />}
      footer={<Button label={t('email.send')} busy={send.isPending} onPress={submit} />}
    >
      <Introduction title={title} body={body} />
      <TextField
        label={t('email.label')}
        error={fieldState.error && t('email.invalid')}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={submit}
        placeholder="name@example.com"
        inputMode="email"
        enterKeyHint="send"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
      <SignInFailure error={send.error} />
    </Screen>
  );
}
