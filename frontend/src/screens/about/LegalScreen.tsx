// SEED
import type { ReactElement } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function LegalScreen(): ReactElement {
  return <Screen header={<Header title="Legal" />}>{null}</Screen>;
}
