// SEED
import type { ReactElement } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function EntryListScreen(): ReactElement {
  return <Screen header={<Header title="EntryList" />}>{null}</Screen>;
}
