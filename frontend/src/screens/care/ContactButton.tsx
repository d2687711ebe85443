import { type Channel, urlOf } from '@pado/core/care/helpLines';
import Globe from 'lucide-react-native/icons/globe';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { useT } from '../../i18n/useT';
import { useOpenLink } from '../shared/useOpenLink';

const ICONS = { call: Phone, text: MessageCircle, web: Globe };

interface ContactButtonProps {
  channel: Channel;
  address: string;
  isEmergency?: boolean;
}

export function ContactButton({ channel, address, isEmergency }: ContactButtonProps): ReactElement {
  const t = useT('care');
  const openLink = useOpenLink();
  return (
    <Button
      look={isEmergency ? 'danger' : 'primary'}
      icon={ICONS[channel]}
      label={t(`channel.${channel}`, { address })}
      onPress={() => openLink(urlOf(channel, address))}
      style={styles.shared}
    />
  );
}

const styles = StyleSheet.create({ shared: { flexGrow: 1, maxWidth: '100%' } });
