// SEED
import type { ReactElement } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function RestoringScreen(): ReactElement {
  return <Screen header={<Header title="Restoring" />}>{null}</Screen>;
}
