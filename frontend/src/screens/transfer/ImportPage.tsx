import type { ReactElement, ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useT } from '../../i18n/useT';

export interface FilePicker {
  open: () => void;
  isBusy: boolean;
  /** Says why the file last chosen cannot be used. */
  refusal: ReactNode;
}

export function ImportPage(page: { footer?: ReactNode; children: ReactNode }): ReactElement {
  return <Screen {...page} header={<Header title={useT('settings')('page.Import')} />} />;
}
