// SEED
import type { ReactElement } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function TriggerDetailScreen(): ReactElement {
  return <Screen header={<Header title="TriggerDetail" />}>{null}</Screen>;
}
