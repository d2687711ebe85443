import type { DateRange } from '@pado/core/time/localTime';
import FileBraces from 'lucide-react-native/icons/file-braces';
import Table from 'lucide-react-native/icons/table';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactElement } from 'react';
import { ChoiceRows } from '../../components/ChoiceRows';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ListGroup } from '../../components/ListGroup';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { countAllEntries } from '../../database/archive';
import { useT } from '../../i18n/useT';
import { shareExport, type ExportFormat } from '../../services/transfer/exporting';
import { useLocalQuery } from '../../store/useLocalQuery';
import { useCheckInAction } from '../checkIn/useOpenCheckIn';
import { HistoryCard } from './HistoryCard';
import { LockedNotice } from './LockedNotice';
import { ShareButton } from './ShareButton';
import { useHistorySpan } from './useHistorySpan';

const FORMATS = [
  { format: 'json', icon: FileBraces },
  { format: 'csv', icon: Table },
] as const;

export function ExportScreen(): ReactElement {
  const t = useT('exporting');
  const title = useT('settings')('page.Export');
  const checkIn = useCheckInAction();
  const [chosen, choose] = useState<ExportFormat>('json');
  const history = useHistorySpan();

  const footer = history.data && (
    <ShareButton
      label={t('export', { type: chosen.toUpperCase() })}
      doneText={t('exported')}
      share={(session) => shareExport(session, chosen)}
    />
  );
  return (
    <Screen header={<Header title={title} />} footer={footer}>
      <Loaded query={history}>
        {(span) =>
          span ? (
            <>
              <WholeHistory span={span} />
              <LockedNotice />
              <FormatChoice chosen={chosen} onChoose={choose} />
            </>
          ) : (
            <EmptyState
              icon={Upload}
              title={t('emptyTitle')}
              body={t('emptyBody')}
              action={checkIn}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

/** The screen does not wait for the count, which takes longer as the history grows. */
function WholeHistory({ span }: { span: DateRange }): ReactElement {
  const count = useLocalQuery({
    key: ['entryCount'],
    topics: ['entry'],
    read: ({ db }) => db.read(countAllEntries),
  });
  return <HistoryCard count={count.data} span={span} />;
}

interface FormatChoiceProps {
  chosen: ExportFormat;
  onChoose: (format: ExportFormat) => void;
}

function FormatChoice({ chosen, onChoose }: FormatChoiceProps): ReactElement {
  const t = useT('exporting');
  const options = FORMATS.map(({ format, icon }) => ({
    value: format,
    icon,
    label: format.toUpperCase(),
    detail: t(`about.${format}`),
  }));
  return (
    <ListGroup label={t('format')} footnote={t('unencrypted')}>
      <ChoiceRows label={t('format')} options={options} value={chosen} onChange={onChoose} />
    </ListGroup>
  );
}
