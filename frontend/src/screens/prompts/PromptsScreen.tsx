// SEED
import type { ReactElement } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function PromptsScreen(): ReactElement {
  return <Screen header={<Header title="Prompts" />}>{null}</Screen>;
}
