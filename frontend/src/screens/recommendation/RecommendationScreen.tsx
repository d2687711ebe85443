// SEED
import type { ReactElement } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function RecommendationScreen(): ReactElement {
  return <Screen header={<Header title="Recommendation" />}>{null}</Screen>;
}
