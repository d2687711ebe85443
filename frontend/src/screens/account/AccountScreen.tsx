// SEED
import type { ReactElement } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function AccountScreen(): ReactElement {
  return <Screen header={<Header title="Account" />}>{null}</Screen>;
}
