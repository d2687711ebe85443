// SEED
import type { ReactElement } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function GuideScreen(): ReactElement {
  return <Screen header={<Header title="Guide" />}>{null}</Screen>;
}
