import { useState, type ReactElement } from 'react';
import { mailCode, type EmailProof } from '../../services/account/signIn';
import { useApp } from '../../store/useApp';
import { AddressStep } from './AddressStep';
import { CodeStep } from './CodeStep';

interface ProveEmailProps {
  title: string;
  body: string;
  /** A rejection is shown under the code, which can then be tried again. */
  onProof: (proof: EmailProof) => Promise<void>;
}

/** Asks for an address, mails it a code, and asks for that. */
export function ProveEmail({ onProof, ...introduction }: ProveEmailProps): ReactElement {
  const app = useApp();
  const [email, setEmail] = useState('');
  const [sentAt, setSentAt] = useState<number | null>(null);

  async function send(address: string): Promise<void> {
    await mailCode(app, address);
    setEmail(address);
    setSentAt(app.device.clock.now());
  }

  if (sentAt === null) return <AddressStep {...introduction} email={email} onSend={send} />;
  return (
    <CodeStep
      key={sentAt}
      email={email}
      sentAt={sentAt}
      onSubmit={(code) => onProof({ email, code })}
      onResend={() => send(email)}
      onBack={() => setSentAt(null)}
    />
  );
}
