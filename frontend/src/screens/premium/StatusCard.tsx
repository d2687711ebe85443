import type { Subscription } from '@pado/core/model/subscription';
import type { ReactElement } from 'react';
import { useFormat, useT } from '../../i18n/useT';
import { dateAt } from '../../services/time';
import { useDevice } from '../../store/useApp';
import { useProfile, useTier } from '../../store/useSession';
import { WaveCard } from '../shared/WaveCard';

export function StatusCard({ subscription }: { subscription: Subscription | null }): ReactElement {
  const t = useT('premium');
  const format = useFormat();
  const { clock } = useDevice();
  const { premiumUntil } = useProfile();
  const isPremium = useTier() === 'premium';

  function standing(): string {
    if (premiumUntil === null) return t('status.neverPaid');
    const date = format.date(dateAt(clock, premiumUntil), 'dayWithYear');
    const renewal = subscription?.renewal;
    if (isPremium)
      return t(renewal === 'automatic' ? 'status.renews' : 'status.runsUntil', { date });
    if (renewal === 'automatic') return t('status.due', { date });
    return t(renewal === 'refunded' ? 'status.refunded' : 'status.ended', { date });
  }

  return (
    <WaveCard
      look={isPremium ? 'tinted' : 'plain'}
      title={t(isPremium ? 'name' : 'status.free')}
      detail={standing()}
    />
  );
}
