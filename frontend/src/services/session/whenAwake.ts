import type { Session } from './Session';

/**
 * Runs upkeep now, whenever the app comes to the front, and whenever the connection returns.
 * A failed run is simply made up for by the next.
 */
export function whenAwake(
  session: Pick<Session, 'device' | 'onEnd'>,
  upkeep: () => Promise<unknown>,
): void {
  const { visibility, online } = session.device;
  const run = (): void => void upkeep().catch(() => undefined);
  session.onEnd(visibility.subscribe((state) => state === 'active' && run()));
  session.onEnd(online.subscribe((isOnline) => isOnline && run()));
  run();
}
