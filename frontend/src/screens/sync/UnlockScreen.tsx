// SEED
import type { ReactElement } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function UnlockScreen(): ReactElement {
  return <Screen header={<Header title="Unlock" />}>{null}</Screen>;
}
