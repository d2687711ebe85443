import { ticketReference } from '@pado/core/api/support';
import { useQuery } from '@tanstack/react-query';
import Gem from 'lucide-react-native/icons/gem';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Introduction } from '../../components/Introduction';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { useT } from '../../i18n/useT';
import { type SentTicket, ticketDraft } from '../../services/support/tickets';
import { useSession, useTier } from '../../store/useSession';
import { useRouter } from '../routes';
import { TicketForm } from './TicketForm';

function PriorityBadge(): ReactElement {
  const t = useT('support');
  return (
    <Row>
      <Badge tone="primary" icon={Gem} label={t('priority')} />
    </Row>
  );
}

function Writing({ onSent }: { onSent: (sent: SentTicket) => void }): ReactElement {
  const t = useT('support');
  const router = useRouter();
  const isPremium = useTier() === 'premium';
  const { db } = useSession();
  // The form takes its values once, so it must never start from a cached draft.
  const savedDraft = useQuery({
    queryKey: ['ticketDraft'],
    queryFn: () => db.read(ticketDraft.read),
    gcTime: 0,
  });
  return (
    <>
      <Introduction title={t('title')} body={t('intro')} />
      {isPremium && <PriorityBadge />}
      <Loaded query={savedDraft}>{(draft) => <TicketForm draft={draft} onSent={onSent} />}</Loaded>
      <Button
        compact
        look="plain"
        label={t('crisis')}
        onPress={() => router.navigate('HelpLines')}
      />
    </>
  );
}

function Sent({ id, priority, replyTo }: SentTicket): ReactElement {
  const t = useT('support');
  const common = useT('common');
  const router = useRouter();
  return (
    <EmptyState
      icon={MailCheck}
      title={t('sent')}
      body={t('sentBody', { email: replyTo, reference: ticketReference(id) })}
      action={{ label: common('done'), onPress: () => router.goBack() }}
    >
      {priority && <PriorityBadge />}
    </EmptyState>
  );
}

export function SupportScreen(): ReactElement {
  const settings = useT('settings');
  const [sent, setSent] = useState<SentTicket>();
  return (
    <Screen header={<Header title={settings('page.Support')} />}>
      {sent ? <Sent {...sent} /> : <Writing onSent={setSent} />}
    </Screen>
  );
}
