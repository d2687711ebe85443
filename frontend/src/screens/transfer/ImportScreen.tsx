// SEED
import type { ReactElement } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function ImportScreen(): ReactElement {
  return <Screen header={<Header title="Import" />}>{null}</Screen>;
}
