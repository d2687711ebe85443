import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useT } from '../../i18n/useT';
import { useRouter } from '../routes';
import { CardTitle } from './CardTitle';

const DESTINATIONS = {
  Unlock: { icon: Lock, action: 'enterCode' },
  RecoveryCode: { icon: KeyRound, action: 'codeCard.action' },
} as const;

interface KeyCardProps {
  leadsTo: keyof typeof DESTINATIONS;
  title: string;
  body: string;
  /** Sits beside the title. */
  children?: ReactNode;
}

/** Asks the user to enter a recovery code, or to save theirs. */
export function KeyCard({ leadsTo, title, body, children }: KeyCardProps): ReactElement {
  const t = useT('sync');
  const router = useRouter();
  const { icon, action } = DESTINATIONS[leadsTo];
  return (
    <Card>
      <CardTitle icon={icon} text={title}>
        {children}
      </CardTitle>
      <Text tone="muted">{body}</Text>
      <Button compact look="tinted" label={t(action)} onPress={() => router.navigate(leadsTo)} />
    </Card>
  );
}
