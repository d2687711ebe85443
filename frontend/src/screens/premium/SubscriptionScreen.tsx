import type { Subscription } from '@pado/core/model/subscription';
import { useQuery } from '@tanstack/react-query';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useT } from '../../i18n/useT';
import { restorePurchases } from '../../services/billing/checkout';
import { refreshStanding, savedSubscription } from '../../services/billing/standing';
import { useIsOnline } from '../../store/useApp';
import { useLocalValue } from '../../store/useLocalQuery';
import { useSession, useTier } from '../../store/useSession';
import { useWatched } from '../../store/useWatched';
import type { ScreenProps } from '../routes';
import { Benefits } from './Benefits';
import { PlanRows } from './PlanRows';
import { StatusCard } from './StatusCard';
import { useCheckout } from './useCheckout';

/** The last known subscription, refreshed on opening and on coming back from the store's page. */
function useSubscription(): Subscription | null {
  const session = useSession();
  const isInFront = useWatched(session.device.visibility) === 'active';
  useQuery({
    queryKey: ['standing'],
    queryFn: () => refreshStanding(session),
    enabled: useIsOnline() && isInFront,
  });
  return useLocalValue(savedSubscription).data ?? null;
}

export function SubscriptionScreen({ navigation }: ScreenProps<'Subscription'>): ReactElement {
  const t = useT('premium');
  const settings = useT('settings');
  const subscription = useSubscription();
  const { notice, isBusy, run } = useCheckout();
  const isFree = useTier() === 'free';
  const isUnpaid = subscription?.renewal === 'paymentFailed';
  return (
    <Screen header={<Header title={settings('page.Subscription')} />}>
      <StatusCard subscription={subscription} />
      {isUnpaid && <Notice isError text={t('paymentFailed')} />}
      {isFree && !isUnpaid && (
        <Button label={t('seePlans')} onPress={() => navigation.navigate('Paywall')} />
      )}
      <ListGroup>
        {subscription && <PlanRows {...subscription} />}
        <ListRow
          icon={RotateCcw}
          label={t('restorePurchases')}
          disabled={isBusy}
          onPress={() => run(restorePurchases)}
        />
      </ListGroup>
      {notice && <Notice {...notice} />}
      <Section label={t('withPremium')}>
        <Benefits />
      </Section>
    </Screen>
  );
}
