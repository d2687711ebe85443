// SEED
import type { ReactElement } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function SituationsScreen(): ReactElement {
  return <Screen header={<Header title="Situations" />}>{null}</Screen>;
}
