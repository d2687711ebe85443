// SEED
import type { ReactElement } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function PaywallScreen(): ReactElement {
  return <Screen header={<Header title="Paywall" />}>{null}</Screen>;
}
