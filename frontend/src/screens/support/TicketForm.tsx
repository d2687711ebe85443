import { zodResolver } from '@hookform/resolvers/zod';
import { MESSAGE_LIMIT, SUBJECT_LIMIT, ticketSchema } from '@pado/core/api/support';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Column } from '../../components/Stack';
import { Caption } from '../../components/Text';
import { useLocale, useT } from '../../i18n/useT';
import { failureCodeOf } from '../../services/api/ApiError';
import { failureText } from '../../services/api/failureText';
import {
  keepDraft,
  type SentTicket,
  type TicketDraft,
  writeToSupport,
} from '../../services/support/tickets';
import { useProfile, useSession } from '../../store/useSession';
import { TicketField } from './TicketField';

const resolver = zodResolver(ticketSchema.omit({ sentFrom: true }).required());

function NotSent({ error }: { error: Error }): ReactElement {
  const t = useT('support');
  const locale = useLocale();
  const reason =
    failureCodeOf(error) === 'rate_limited' ? t('tooMany') : failureText(locale, error);
  return <Notice isError text={t('notSent', { reason })} />;
}

interface TicketFormProps {
  draft: TicketDraft;
  onSent: (sent: SentTicket) => void;
}

export function TicketForm({ draft, onSent }: TicketFormProps): ReactElement {
  const t = useT('support');
  const session = useSession();
  const { email } = useProfile();
  const { control, handleSubmit, subscribe } = useForm<TicketDraft>({
    resolver,
    defaultValues: { ...draft, replyTo: draft.replyTo || (email ?? '') },
  });
  const send = useMutation({
    mutationFn: (ticket: TicketDraft) => writeToSupport(session, ticket),
    onSuccess: (sent) => onSent(sent),
  });
  const submit = handleSubmit((ticket) => send.mutate(ticket));

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => void keepDraft(session, values),
      }),
    [subscribe, session],
  );

  return (
    <Column gap="lg">
      <TicketField control={control} name="subject" limit={SUBJECT_LIMIT} />
      <TicketField control={control} name="message" limit={MESSAGE_LIMIT} multiline />
      <TicketField
        control={control}
        name="replyTo"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Caption>{t('whatIsSent')}</Caption>
      {send.error && <NotSent error={send.error} />}
      <Button label={t('send')} busy={send.isPending} onPress={() => void submit()} />
    </Column>
  );
}
