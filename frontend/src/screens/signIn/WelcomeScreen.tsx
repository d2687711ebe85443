// SEED
import type { ReactElement } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function WelcomeScreen(): ReactElement {
  return <Screen header={<Header title="Welcome" />}>{null}</Screen>;
}
