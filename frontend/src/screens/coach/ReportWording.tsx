import type { PeriodStatistics } from '@pado/core/statistics/periodStatistics';
import type { Period } from '@pado/core/time/periods';
import { useMutation } from '@tanstack/react-query';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat, useLocale, useT } from '../../i18n/useT';
import {
  readAiReport,
  readPeriodFigures,
  writeAiReport,
  type AiReport,
} from '../../services/coach/report';
import { useLocalQuery } from '../../store/useLocalQuery';
import { useSession, useSettings } from '../../store/useSession';
import { useSituationName } from '../../store/useSituationName';
import { size } from '../../theme/sizes';
import { AiMark } from './AiMark';
import { LocalMark } from './LocalMark';
import { OfferAiButton } from './OfferAiButton';
import { REPORT_SECTIONS } from './reportSections';

function WrittenReport({ report }: { report: AiReport }): ReactElement {
  const t = useT('coach');
  return (
    <>
      <Text variant="figure">{report.headline}</Text>
      {REPORT_SECTIONS.map(({ name, icon }) => (
        <Column key={name} gap="xs">
          <Row gap="xs">
            <Icon of={icon} tone="primary" size={size.smallIcon} />
            <Text variant="caption" weight="semibold" tone="primary">
              {t(`report.section.${name}`)}
            </Text>
          </Row>
          <Text>{report[name]}</Text>
        </Column>
      ))}
      <AiMark />
      {report.isOutdated && <Notice text={t('report.outdated')} />}
    </>
  );
}

function LocalReport({
  current,
  earlier,
}: Record<'current' | 'earlier', PeriodStatistics>): ReactElement {
  const t = useT('coach');
  const checkIns = useT('common')('checkIns', { count: current.count });
  const { signed } = useFormat();
  const nameOf = useSituationName();
  const { pleasure, bestSituation: best, worstSituation: worst } = current;
  const sentences = [
    pleasure && t('report.mean', { pleasure: signed(pleasure.mean), checkIns }),
    earlier.pleasure && t('report.before', { pleasure: signed(earlier.pleasure.mean) }),
    best &&
      worst &&
      best !== worst &&
      t('report.contrast', { best: nameOf(best.key), worst: nameOf(worst.key) }),
  ];
  return <Text>{sentences.filter(Boolean).join(' ')}</Text>;
}

/** The AI's report if there is one, and the app's own summary until then or when it fails. */
export function ReportWording({ period }: { period: Period }): ReactElement {
  const t = useT('coach');
  const session = useSession();
  const { aiConsent } = useSettings();
  const write = useMutation({
    mutationFn: () => writeAiReport(session, period),
    scope: { id: 'aiReport' },
  });
  const query = useLocalQuery({
    key: ['aiReport', period, useLocale()],
    topics: ['entry', 'insight'],
    read: async () => ({
      report: await readAiReport(session, period),
      figures: await readPeriodFigures(session, period),
    }),
  });
  const label = t(query.data?.report ? 'report.rewrite' : 'report.write');
  const writeButton = aiConsent ? (
    <Button
      compact
      look="tinted"
      icon={Sparkles}
      label={write.isPending ? t('writing') : label}
      busy={write.isPending}
      onPress={write.mutate}
    />
  ) : (
    <OfferAiButton />
  );

  return (
    <Loaded query={query}>
      {({ report, figures }) => {
        if (figures.current.count === 0) return <Text tone="muted">{t('report.empty')}</Text>;
        if (report && !report.isOutdated) return <WrittenReport report={report} />;
        return (
          <>
            {report && !write.isError ? (
              <WrittenReport report={report} />
            ) : (
              <>
                <LocalReport {...figures} />
                <LocalMark error={write.error} />
              </>
            )}
            {writeButton}
          </>
        );
      }}
    </Loaded>
  );
}
