import { CommonActions, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { Routes } from '../screens/routes';
import { checkInsLeft } from '../services/checkIn/limit';
import type { Session } from '../services/session/Session';
import { useApp } from '../store/useApp';
import { useSession } from '../store/useSession';
import type { FlowProps } from './Flow';

const CHECK_IN = { name: 'CheckIn', params: { source: 'notification' } } as const;
const PAYWALL = { name: 'Paywall', params: { atLimit: 'notification' } } as const;
type Destination = typeof CHECK_IN | typeof PAYWALL;

async function destinationFor(session: Session): Promise<Destination> {
  // Save checks the limit again, so a failed read need not stand in the way.
  const left = await checkInsLeft(session).catch(() => Infinity);
  return left > 0 ? CHECK_IN : PAYWALL;
}

/**
 * Answers taps on prompts and the check-in link. When one is already waiting, this returns null
 * until it knows the destination, so that the flow starts there and Home never flashes by.
 */
export function useCheckInRequests(): Pick<FlowProps, 'ref' | 'initialState'> | null {
  const { checkInRequest } = useApp();
  const session = useSession();
  const ref = useNavigationContainerRef<Routes>();
  const [aboveTabs, setAboveTabs] = useState<Destination[] | null>(
    checkInRequest.getState() ? null : [],
  );
  const hasStarted = aboveTabs !== null;

  useEffect(() => {
    let isCurrent = true;

    async function answer(): Promise<void> {
      if (!checkInRequest.getState()) return;
      const destination = await destinationFor(session);
      if (!isCurrent) return;
      checkInRequest.setState(false);
      if (!hasStarted) return setAboveTabs([destination]);
      const hasDraft = ref.getRootState()?.routes.some((route) => route.name === CHECK_IN.name);
      const { name, params } = hasDraft ? CHECK_IN : destination;
      // With `pop`, a screen that is already open is returned to instead of opened again.
      ref.dispatch(CommonActions.navigate(name, params, { pop: true }));
    }

    void answer();
    const unsubscribe = checkInRequest.subscribe(() => void answer());
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [checkInRequest, hasStarted, ref, session]);

  return aboveTabs && { ref, initialState: { routes: [{ name: 'Tabs' }, ...aboveTabs] } };
}
