import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { BillingState, StoreEvent } from '../../../test/fakes/billing';
import { Choice, Section, Toggle, type SectionProps } from './controls';

const EVENTS: Record<string, StoreEvent> = {
  Approve: 'approve',
  Renew: 'renew',
  'Stop renewing': 'cancel',
  'Fail a payment': 'failPayment',
  Expire: 'expire',
  Refund: 'refund',
};

export function StoreSection({ phone: { billing, info } }: SectionProps): ReactElement {
  const { sheet, reachable, shopper } = useStore(billing.state);
  return (
    <Section title={info.platform === 'ios' ? 'App Store' : 'Google Play'}>
      <Toggle
        label="Store is down"
        isOn={!reachable}
        onChange={(isDown) => billing.state.setState({ reachable: !isDown })}
      />
      <Choice<BillingState['sheet']>
        label="Buying"
        options={{ Pay: 'pay', Cancel: 'cancel', Defer: 'defer', Decline: 'decline' }}
        value={sheet}
        onChange={(answer) => billing.state.setState({ sheet: answer })}
      />
      <div className="buttons" role="group" aria-label="The subscription">
        {Object.entries(EVENTS).map(([label, event]) => (
          <button key={event} disabled={!shopper} onClick={() => void billing.happen(event)}>
            {label}
          </button>
        ))}
      </div>
      {!shopper && <small>These act on a plan bought through the Paywall.</small>}
    </Section>
  );
}
