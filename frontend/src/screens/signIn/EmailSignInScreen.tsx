// SEED
import type { ReactElement } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function EmailSignInScreen(): ReactElement {
  return <Screen header={<Header title="EmailSignIn" />}>{null}</Screen>;
}
