// SEED
import type { ReactElement } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function HelpLinesScreen(): ReactElement {
  return <Screen header={<Header title="HelpLines" />}>{null}</Screen>;
}
