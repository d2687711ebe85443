// SEED
import type { ReactElement } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function AboutScreen(): ReactElement {
  return <Screen header={<Header title="About" />}>{null}</Screen>;
}
