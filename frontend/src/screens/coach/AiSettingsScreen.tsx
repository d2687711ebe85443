// SEED
import type { ReactElement } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function AiSettingsScreen(): ReactElement {
  return <Screen header={<Header title="AiSettings" />}>{null}</Screen>;
}
