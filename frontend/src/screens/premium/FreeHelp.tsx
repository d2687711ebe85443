import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Stack';
import { useT } from '../../i18n/useT';
import { useRouter } from '../routes';

/** Someone who wants a fourth check-in may be having a hard day, and help costs nothing. */
export function FreeHelp(): ReactElement {
  const t = useT('premium');
  const router = useRouter();
  const look = { compact: true, look: 'tinted', style: styles.half } as const;
  return (
    <Row wrap>
      <Button
        {...look}
        icon={Wind}
        label={t('limit.breathe')}
        onPress={() => router.navigate('Guide', { actionKey: 'breathing' })}
      />
      <Button
        {...look}
        icon={HeartHandshake}
        label={t('limit.helpLines')}
        onPress={() => router.navigate('HelpLines')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, minWidth: '48%' } });
