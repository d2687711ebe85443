// SEED
import type { ReactElement } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function LicencesScreen(): ReactElement {
  return <Screen header={<Header title="Licences" />}>{null}</Screen>;
}
