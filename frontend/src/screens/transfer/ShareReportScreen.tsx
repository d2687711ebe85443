import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { readHistorySpan } from '../../database/entries';
import { useT } from '../../i18n/useT';
import { useLocalQuery } from '../../store/useLocalQuery';
import { useCheckInAction } from '../checkIn/useOpenCheckIn';
import { ReportForm } from './ReportForm';

export function ShareReportScreen(): ReactElement {
  const t = useT('sharedReport');
  const header = <Header title={useT('settings')('page.ShareReport')} />;
  const checkIn = useCheckInAction();
  const span = useLocalQuery({
    key: ['historySpan'],
    topics: ['entry'],
    read: ({ db }) => db.read(readHistorySpan),
  });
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
