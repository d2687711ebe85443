import type { Plan } from '@pado/core/model/subscription';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Loading } from '../../components/Loading';
import { Notice } from '../../components/Notice';
import { Caption } from '../../components/Text';
import { useT } from '../../i18n/useT';
import { buyPlan } from '../../services/billing/checkout';
import { readOffers } from '../../services/billing/offers';
import { useDevice, useIsOnline } from '../../store/useApp';
import { PlanCards } from './PlanCards';
import type { Checkout } from './useCheckout';

/** The plans, the button that buys the chosen one, and what pressing it commits to. */
export function Offers({ checkout }: { checkout: Checkout }): ReactElement | null {
  const t = useT('premium');
  const { billing, info } = useDevice();
  const isOnline = useIsOnline();
  const [wanted, setWanted] = useState<Plan>();
  const {
    data: offers = [],
    isFetching,
    refetch,
  } = useQuery({ queryKey: ['offers'], queryFn: () => readOffers(billing), enabled: isOnline });
  const offer = offers.find(({ plan }) => plan === wanted) ?? offers[0];
  const store = t(`store.${info.platform}`);

  if (!offer) {
    if (!isOnline) return null;
    return isFetching ? (
      <Loading />
    ) : (
      <Notice isError text={t('noPrices', { store })} onRetry={() => void refetch()} />
    );
  }
  return (
    <>
      <PlanCards offers={offers} chosen={offer.plan} onChoose={setWanted} />
      <Button
        label={t('subscribe')}
        busy={checkout.isBusy}
        disabled={!isOnline}
        onPress={() => checkout.run((session) => buyPlan(session, offer.plan))}
      />
      <Caption centred>
        {t(`renewalTerms.${offer.plan}`, { price: offer.displayPrice, store })}
      </Caption>
    </>
  );
}
