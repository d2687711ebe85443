// SEED
import type { ReactElement } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function MapScreen(): ReactElement {
  return <Screen header={<Header title="Map" />}>{null}</Screen>;
}
