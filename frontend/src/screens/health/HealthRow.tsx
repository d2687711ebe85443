import { useQuery } from '@tanstack/react-query';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useT } from '../../i18n/useT';
import { HEALTH_HISTORY_DAYS, switchHealth } from '../../services/health/refreshHealth';
import { useDevice } from '../../store/useApp';
import { useAction } from '../shared/useAction';
import { useHealth } from './useHealth';

export function HealthRow(): ReactElement {
  const t = useT('health');
  const device = useDevice();
  const health = useHealth(HEALTH_HISTORY_DAYS);
  const isAvailable = useQuery({
    queryKey: ['hasHealthStore'],
    queryFn: () => device.health.isAvailable(),
  }).data;
  const change = useAction(switchHealth);
  const openStore = useAction(() => device.health.openSettings());

  const store = t(`store.${device.info.platform}`);
  if (isAvailable === false) {
    return <ListRow icon={HeartPulse} label={t('title')} detail={t('unavailable', { store })} />;
  }

  const isOn = health?.use === 'on';
  // On iOS, finding nothing is the only sign of a refusal.
  const isEmpty = isOn && health.days.length === 0 && !change.isPending;
  const obstacle = health?.use === 'denied' ? 'denied' : isEmpty ? 'nothingFound' : null;
  return (
    <SwitchRow
      icon={HeartPulse}
      label={t('title')}
      detail={t(obstacle ?? 'purpose', { store })}
      isOn={isOn}
      onChange={change.mutate}
    >
      {obstacle && (
        <Button compact look="tinted" label={t('open', { store })} onPress={openStore.mutate} />
      )}
    </SwitchRow>
  );
}
