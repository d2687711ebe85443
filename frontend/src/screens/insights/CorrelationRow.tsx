import type { HealthFigure } from '@pado/core/charts/report';
import { toDirection } from '@pado/core/coach/facts';
import { MIN_PAIRED_DAYS } from '@pado/core/statistics/correlation';
import Footprints from 'lucide-react-native/icons/footprints';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
import { useFormat, useT } from '../../i18n/useT';
import { useTheme } from '../../theme/Theme';

const ICONS = { steps: Footprints, sleep: Moon };

function useWords({ measure, r, isLink, pairedDays }: HealthFigure): [string, string] {
  const t = useT('reports');
  const format = useFormat();
  if (r !== null) {
    const finding = t(`health.${measure}.${isLink ? toDirection(r) : 'unclear'}`);
    return [finding, t('health.figures', { r: format.signed(r), days: pairedDays })];
  }
  const reason =
    pairedDays < MIN_PAIRED_DAYS
      ? t('health.tooFew', { needed: MIN_PAIRED_DAYS, days: pairedDays })
      : t('health.unvaried');
  return [t(`health.${measure}.name`), reason];
}

export function CorrelationRow({ figure }: { figure: HealthFigure }): ReactElement {
  const { isTextLarge } = useTheme();
  const [finding, basis] = useWords(figure);
  return (
    <Row accessible gap="md" testID={`correlation-${figure.measure}`}>
      {!isTextLarge && <IconTile of={ICONS[figure.measure]} />}
      <Column grow>
        <Text weight="semibold">{finding}</Text>
        <Caption>{basis}</Caption>
      </Column>
    </Row>
  );
}
