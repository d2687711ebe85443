// SEED
import type { ReactElement } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function CheckInScreen(): ReactElement {
  return <Screen header={<Header title="CheckIn" />}>{null}</Screen>;
}
