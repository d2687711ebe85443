// SEED
import type { ReactElement } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function AiRequestPreviewScreen(): ReactElement {
  return <Screen header={<Header title="AiRequestPreview" />}>{null}</Screen>;
}
