import { useEffect } from 'react';
import type { FakeDevice } from '../../../test/fakes/device';
import { devApi } from '../devApi';
import { outsideTheApp } from './PermissionChoice';

const SKEW_KEY = 'clockSkewMs';

/** The server goes first, so that the app wakes to a world in which the time has passed. */
async function catchUp(phone: FakeDevice): Promise<void> {
  const skewMs = readSkew();
  await devApi.post('/clock', { skewMs });
  if (skewMs !== readSkew() || skewMs === phone.clock.state.getState().skewMs) return;
  outsideTheApp(phone, () => phone.clock.state.setState({ skewMs }));
}

export function readSkew(): number {
  return Number(localStorage.getItem(SKEW_KEY));
}

export function setSkew(phone: FakeDevice, skewMs: number): void {
  localStorage.setItem(SKEW_KEY, String(skewMs));
  void catchUp(phone);
}

/** Keeps one time on this phone, the phone in another tab, and a server that has restarted. */
export function useSharedClock(phone: FakeDevice): void {
  useEffect(() => {
    const follow = ({ key }: StorageEvent) => key === SKEW_KEY && void catchUp(phone);
    void catchUp(phone);
    window.addEventListener('storage', follow);
    return () => window.removeEventListener('storage', follow);
  }, [phone]);
}
