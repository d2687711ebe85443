import { lastDays, type DateRange } from '@pado/core/time/localTime';
import FileText from 'lucide-react-native/icons/file-text';
import MapPin from 'lucide-react-native/icons/map-pin';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Segments } from '../../components/Segments';
import { Row } from '../../components/Stack';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { countEntries } from '../../database/archive';
import { LANGUAGES } from '../../i18n/languages';
import { useLocale, useT } from '../../i18n/useT';
import { shareReport } from '../../services/report/shareReport';
import { useToday } from '../../store/useClock';
import { useLocalQuery } from '../../store/useLocalQuery';
import { LockedNotice } from './LockedNotice';
import { ReportPeriod } from './ReportPeriod';
import { ShareButton } from './ShareButton';

const USUAL_DAYS = 30;

interface ReportFormProps {
  header: ReactElement;
  span: DateRange;
}

export function ReportForm({ header, span }: ReportFormProps): ReactElement {
  const t = useT('sharedReport');
  const common = useT('common');
  const languageLabel = useT('settings')('language');
  const usual = lastDays(USUAL_DAYS, useToday());
  const [range, setRange] = useState(span.end < usual.start ? span : usual);
  const [withNotes, setWithNotes] = useState(false);
  const [withPlaces, setWithPlaces] = useState(false);
  const [locale, setLocale] = useState(useLocale());
  const { data: count } = useLocalQuery({
    key: ['entryCount', range.start, range.end],
    topics: ['entry'],
    read: ({ db }) => db.read((sql) => countEntries(sql, range)),
    keepsPrevious: true,
  });

  const footer = (
    <ShareButton
      label={t('screen.share')}
      doneText={t('screen.shared')}
      disabled={count === 0}
      share={(session) => shareReport(session, { range, withNotes, withPlaces }, locale)}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <Card look="tinted">
        <Row>
          <Icon of={FileText} tone="primary" />
          <Text weight="semibold">{t('screen.about')}</Text>
        </Row>
        <Text variant="caption">{t('screen.contents')}</Text>
      </Card>
      <ReportPeriod
        range={range}
        span={span}
        footnote={count ? common('checkIns', { count }) : undefined}
        onChange={setRange}
      />
      {count === 0 && <Notice text={t('screen.emptyPeriod')} />}
      <ListGroup label={t('screen.extras')}>
        <SwitchRow
          icon={PencilLine}
          label={t('notes')}
          detail={t('screen.notes')}
          isOn={withNotes}
          onChange={setWithNotes}
        />
        <SwitchRow
          icon={MapPin}
          label={t('places')}
          detail={t('screen.places')}
          isOn={withPlaces}
          onChange={setWithPlaces}
        />
      </ListGroup>
      {(withNotes || withPlaces) && <LockedNotice />}
      <Section label={languageLabel}>
        <Segments label={languageLabel} options={LANGUAGES} value={locale} onChange={setLocale} />
      </Section>
    </Screen>
  );
}
