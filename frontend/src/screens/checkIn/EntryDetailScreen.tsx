// SEED
import type { ReactElement } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function EntryDetailScreen(): ReactElement {
  return <Screen header={<Header title="EntryDetail" />}>{null}</Screen>;
}
