// SEED
import type { ReactElement } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function RecoveryCodeScreen(): ReactElement {
  return <Screen header={<Header title="RecoveryCode" />}>{null}</Screen>;
}
