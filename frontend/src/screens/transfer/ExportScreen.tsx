// SEED
import type { ReactElement } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function ExportScreen(): ReactElement {
  return <Screen header={<Header title="Export" />}>{null}</Screen>;
}
