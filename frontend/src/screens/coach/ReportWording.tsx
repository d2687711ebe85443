import type { Report } from '@pado/core/charts/report';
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
import { readAiReport, writeAiReport, type AiReport } from '../../services/coach/report';
import { useLocalQuery } from '../../store/useLocalQuery';
import { useSession, useSettings, useTier } from '../../store/useSession';
import { useSituationName } from '../../store/useSituationName';
import { size } from '../../theme/sizes';
import { AiMark } from './AiMark';
import { LocalMark } from './LocalMark';
import { OfferAiButton } from './OfferAiButton';
import { ReportPitch } from './ReportPitch';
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

function LocalReport({ statistics, changes }: Report): ReactElement {
  const t = useT('coach');
  const { count, pleasure, bestSituation: best, worstSituation: worst } = statistics;
  const checkIns = useT('common')('checkIns', { count });
  const { signed } = useFormat();
  const nameOf = useSituationName();
  const isContrast = best && worst && best !== worst;
  const sentences = [
    pleasure && t('report.mean', { pleasure: signed(pleasure.mean), checkIns }),
    changes.pleasure && t('report.before', { pleasure: signed(changes.pleasure.earlierMean) }),
    isContrast && t('report.contrast', { best: nameOf(best.key), worst: nameOf(worst.key) }),
  ];
  return <Text>{sentences.filter(Boolean).join(' ')}</Text>;
}

/** The AI's report if there is one, and the app's own summary until then or when it fails. */
export function ReportWording({ report }: { report: Report }): ReactElement {
  const t = useT('coach');
  const session = useSession();
  const { aiConsent } = useSettings();
  const isFree = useTier() === 'free';
  // One at a time, so that leaving and asking again finds the first report and pays for no second.
  const write = useMutation({
    mutationFn: () => writeAiReport(session, report),
    scope: { id: 'aiReport' },
  });
  const query = useLocalQuery({
    key: ['aiReport', report.kind, report.range, useLocale()],
    topics: ['entry', 'insight'],
    read: () => readAiReport(session, report),
  });
  const label = t(query.data ? 'report.rewrite' : 'report.write');
  const writeButton = (
    <Button
      compact
      look="tinted"
      icon={Sparkles}
      label={write.isPending ? t('writing') : label}
      busy={write.isPending}
      onPress={write.mutate}
    />
  );

  // A report stays readable after the subscription has lapsed.
  if (isFree) return query.data ? <WrittenReport report={query.data} /> : <ReportPitch />;
  return (
    <Loaded query={query}>
      {(written) => {
        if (written && !written.isOutdated) return <WrittenReport report={written} />;
        return (
          <>
            {written && !write.isError ? (
              <WrittenReport report={written} />
            ) : (
              <>
                <LocalReport {...report} />
                <LocalMark error={write.error} />
              </>
            )}
            {aiConsent ? writeButton : <OfferAiButton />}
          </>
        );
      }}
    </Loaded>
  );
}
