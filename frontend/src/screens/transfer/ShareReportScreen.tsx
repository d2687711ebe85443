// SEED
import type { ReactElement } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function ShareReportScreen(): ReactElement {
  return <Screen header={<Header title="ShareReport" />}>{null}</Screen>;
}
