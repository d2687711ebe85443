import type { ReactElement } from 'react';
import type { ReceivedMail } from '../../../test/fakes/mailbox';
import { Section } from './controls';
import { usePolled } from './usePolled';

export function MailboxSection(): ReactElement {
  const latest = usePolled<ReceivedMail[]>('/mailbox')?.slice(0, 2) ?? [];
  return (
    <Section title="Mailbox">
      {latest.length === 0 && <small>Sign in with any address. Its code arrives here.</small>}
      {latest.map(({ to, subject, code, receivedAt }) => (
        <div key={`${to} ${receivedAt}`} className="row">
          <span className="lines">
            {subject}
            <small>{to}</small>
          </span>
          <code>{code}</code>
        </div>
      ))}
    </Section>
  );
}
