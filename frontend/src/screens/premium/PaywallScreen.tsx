import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/Section';
import { Column } from '../../components/Stack';
import { Heading, Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useHaptics } from '../../components/useHaptics';
import { useT } from '../../i18n/useT';
import { redeemOutstanding } from '../../services/billing/redeem';
import { useSession, useTier } from '../../store/useSession';
import { useTheme } from '../../theme/Theme';
import type { ScreenProps } from '../routes';
import { Benefits } from './Benefits';
import { FreeHelp } from './FreeHelp';
import { PaywallFooter } from './PaywallFooter';
import { useCheckout } from './useCheckout';
import { WaveSpectrum } from './WaveSpectrum';

/** On a shorter screen, pinned plans would leave no room to read what they buy. */
const PINNING_HEIGHT = 740;

/** Leaves however Premium arrives: bought, restored, approved later or renewed just now. */
function useLeaveOncePremium({ navigation, route }: ScreenProps<'Paywall'>): void {
  const t = useT('premium');
  const play = useHaptics();
  const session = useSession();
  const isPremium = useTier() === 'premium';
  const isDone = useIsFocused() && isPremium;
  const source = route.params?.atLimit;

  useEffect(() => void redeemOutstanding(session).catch(() => undefined), [session]);
  useEffect(() => {
    if (!isDone) return;
    play('success');
    showToast(t('outcome.premium'));
    if (source) navigation.replace('CheckIn', { source });
    else navigation.goBack();
  }, [isDone, source, navigation, play, t]);
}

export function PaywallScreen(props: ScreenProps<'Paywall'>): ReactElement {
  const t = useT('premium');
  const common = useT('common');
  const { isTextLarge, isNarrow } = useTheme();
  const isPinned = useWindowDimensions().height >= PINNING_HEIGHT && !isTextLarge;
  const isAtLimit = props.route.params !== undefined;
  const footer = <PaywallFooter checkout={useCheckout()} />;
  const close = (
    <IconButton icon={X} label={common('close')} onPress={() => props.navigation.goBack()} />
  );
  useLeaveOncePremium(props);

  return (
    <Screen header={<Header title={t('name')} left={close} />} footer={isPinned && footer}>
      {(isPinned || !isAtLimit) && <WaveSpectrum />}
      <Column gap="xs">
        <Heading variant={isNarrow ? 'figure' : 'title'} centred>
          {t(isAtLimit ? 'limit.title' : 'pitch')}
        </Heading>
        {isAtLimit && (
          <Text tone="muted" centred>
            {t('limit.body')}
          </Text>
        )}
      </Column>
      {isAtLimit && <FreeHelp />}
      <Column gap="sm" tabIndex={0}>
        {isAtLimit && <SectionLabel>{t('withPremium')}</SectionLabel>}
        <Benefits isBrief={isAtLimit || !isPinned} />
      </Column>
      {!isPinned && footer}
    </Screen>
  );
}
