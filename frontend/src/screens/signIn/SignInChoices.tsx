import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useT } from '../../i18n/useT';
import { useApp, useIsOnline } from '../../store/useApp';
import { useWatched } from '../../store/useWatched';
import { useTheme } from '../../theme/Theme';
import { useRouter } from '../routes';
import { PasskeySheet } from './PasskeySheet';

export function SignInChoices(): ReactElement {
  const t = useT('signIn');
  const router = useRouter();
  const { device, signInState } = useApp();
  const { lastEnding } = useWatched(signInState);
  const { isTextLarge } = useTheme();
  const isOnline = useIsOnline();
  const [isPasskeyOpen, setIsPasskeyOpen] = useState(false);
  return (
    <>
      {isOnline ? (
        lastEnding && <Notice text={t(`ended.${lastEnding}`)} />
      ) : (
        <Notice icon={WifiOff} text={t('offline')} />
      )}
      <Button
        icon={isTextLarge ? undefined : Mail}
        label={t('withEmail')}
        disabled={!isOnline}
        onPress={() => router.navigate('EmailSignIn')}
      />
      {device.passkeys.isSupported && (
        <Button
          look="soft"
          icon={isTextLarge ? undefined : KeyRound}
          label={t('withPasskey')}
          disabled={!isOnline}
          onPress={() => setIsPasskeyOpen(true)}
        />
      )}
      <PasskeySheet isOpen={isPasskeyOpen} onClose={() => setIsPasskeyOpen(false)} />
    </>
  );
}
