// SEED
import type { ReactElement } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function SupportScreen(): ReactElement {
  return <Screen header={<Header title="Support" />}>{null}</Screen>;
}
