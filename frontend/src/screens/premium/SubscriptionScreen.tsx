// SEED
import type { ReactElement } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function SubscriptionScreen(): ReactElement {
  return <Screen header={<Header title="Subscription" />}>{null}</Screen>;
}
