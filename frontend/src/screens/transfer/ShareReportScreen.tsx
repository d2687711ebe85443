import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useT } from '../../i18n/useT';
import { useCheckInAction } from '../checkIn/useOpenCheckIn';
import { ReportForm } from './ReportForm';
import { useHistorySpan } from './useHistorySpan';

export function ShareReportScreen(): ReactElement {
  const t = useT('sharedReport');
  const header = <Header title={useT('settings')('page.ShareReport')} />;
  const checkIn = useCheckInAction();
  const span = useHistorySpan();
  if (span.data) return <ReportForm header={header} span={span.data} />;

  return (
    <Screen header={header}>
      <Loaded query={span}>
        {() => (
          <EmptyState
            icon={FileText}
            title={t('screen.emptyTitle')}
            body={t('screen.emptyBody')}
            action={checkIn}
          />
        )}
      </Loaded>
    </Screen>
  );
}
