import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import type { ReactElement } from 'react';
import type { Action } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { useT } from '../../i18n/useT';
import {
  allowLocationInSettings,
  switchLocation,
  type LocationAccess,
} from '../../services/location/access';
import { useCheckInAction } from '../checkIn/useOpenCheckIn';
import { useAction } from '../shared/useAction';
import { useLocationAccess } from './useLocationAccess';

/** The one step from each state towards a new pin. */
function useNextSteps(): Record<LocationAccess, Action> {
  const t = useT('map');
  const common = useT('common');
  const checkIn = useCheckInAction();
  const change = useAction(switchLocation);
  const allow = useAction(allowLocationInSettings);
  return {
    on: checkIn,
    off: { label: t('prompt.off.action'), onPress: () => change.mutate(true) },
    denied: { label: common('openPhoneSettings'), onPress: allow.mutate },
  };
}

/** Takes the place of a map that would have no pins. */
export function LocationPrompt(): ReactElement {
  const t = useT('map');
  const steps = useNextSteps();
  return (
    <Loaded query={useLocationAccess()}>
      {(access) => (
        <EmptyState
          icon={access === 'denied' ? MapPinOff : MapPinned}
          title={t(`prompt.${access}.title`)}
          body={t(`prompt.${access}.body`)}
          action={steps[access]}
        />
      )}
    </Loaded>
  );
}

/** Sits under a map that will get no new pins. */
export function LocationNotice(): ReactElement | null {
  const t = useT('map');
  const steps = useNextSteps();
  const access = useLocationAccess().data ?? 'on';
  if (access === 'on') return null;
  return <Notice icon={MapPinOff} text={t(`prompt.${access}.notice`)} action={steps[access]} />;
}
