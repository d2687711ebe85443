import type { ReactElement, ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useT } from '../../i18n/useT';

export function ImportPage(page: { footer?: ReactNode; children: ReactNode }): ReactElement {
  return <Screen {...page} header={<Header title={useT('settings')('page.Import')} />} />;
}
