import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileBraces from 'lucide-react-native/icons/file-braces';
import Table from 'lucide-react-native/icons/table';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useT } from '../../i18n/useT';
import { shareExport, summariseExport, type ExportFormat } from '../../services/transfer/exporting';
import { useLocalQuery } from '../../store/useLocalQuery';
import { useOpenCheckIn } from '../checkIn/useOpenCheckIn';
import { HistoryCard } from './HistoryCard';
import { LockedNotice } from './LockedNotice';
import { ShareButton } from './ShareButton';

const FORMATS = [
  { format: 'json', icon: FileBraces },
  { format: 'csv', icon: Table },
] as const;

export function ExportScreen(): ReactElement {
  const t = useT('exporting');
  const title = useT('settings')('page.Export');
  const checkIn = { label: useT('common')('checkIn'), onPress: useOpenCheckIn() };
  const [chosen, choose] = useState<ExportFormat>('json');
  const summary = useLocalQuery({ key: ['export'], topics: ['entry'], read: summariseExport });

  const footer = summary.data?.span && (
    <ShareButton
      label={t('export', { type: chosen.toUpperCase() })}
      doneText={t('exported')}
      share={(session) => shareExport(session, chosen)}
    />
  );
  return (
    <Screen header={<Header title={title} />} footer={footer}>
      <Loaded query={summary}>
        {({ count, span }) =>
          span ? (
            <>
              <HistoryCard count={count} span={span} />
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

interface FormatChoiceProps {
  chosen: ExportFormat;
  onChoose: (format: ExportFormat) => void;
}

function FormatChoice({ chosen, onChoose }: FormatChoiceProps): ReactElement {
  const t = useT('exporting');
  return (
    <ListGroup label={t('format')} footnote={t('unencrypted')}>
      {FORMATS.map(({ format, icon }) => (
        <ListRow
          key={format}
          role="radio"
          aria-checked={format === chosen}
          haptic="tick"
          icon={icon}
          label={format.toUpperCase()}
          detail={t(`about.${format}`)}
          onPress={() => onChoose(format)}
          trailing={
            format === chosen ? (
              <Icon of={CircleCheck} tone="primary" />
            ) : (
              <Icon of={Circle} tone="muted" />
            )
          }
        />
      ))}
    </ListGroup>
  );
}
