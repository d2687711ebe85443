import type { Session } from '../session/Session';
import { whenAwake } from '../session/whenAwake';
import { redeemOutstanding } from './redeem';
import { refreshStanding } from './standing';

async function catchUp(session: Session): Promise<void> {
  // A refund or a lapse leaves no purchase to send, so the server has to look for itself.
  if ((await redeemOutstanding(session)) === 'nothing') await refreshStanding(session);
}

export function followStore(session: Session): void {
  whenAwake(session, () => redeemOutstanding(session));
  session.onEnd(
    session.device.billing.onChange(() => void catchUp(session).catch(() => undefined)),
  );
}
