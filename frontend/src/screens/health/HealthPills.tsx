import type { LucideIcon } from 'lucide-react-native';
import Footprints from 'lucide-react-native/icons/footprints';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat, useT } from '../../i18n/useT';
import { radius, size, space } from '../../theme/sizes';
import { themedStyles } from '../../theme/themedStyles';
import { useHealth } from './useHealth';

interface PillProps {
  icon: LucideIcon;
  text: string;
  spoken: string;
}

/** Both pills share one line with Settings, so their text grows only a little. */
function Pill({ icon, text, spoken }: PillProps): ReactElement {
  return (
    <Row accessible role="img" aria-label={spoken} gap="xs" style={useStyles().pill}>
      <Icon of={icon} size={size.smallIcon} />
      <Text variant="caption" weight="medium" maxScale="picture">
        {text}
      </Text>
    </Row>
  );
}

/** Today's steps and last night's sleep. What is unknown is left out, never shown as 0. */
export function HealthPills(): ReactElement | null {
  const t = useT('health');
  const format = useFormat();
  const health = useHealth(1);
  if (health?.use !== 'on' || !health.days[0]) return null;

  const { steps, sleepHours } = health.days[0];
  const duration = sleepHours === null ? null : format.duration(sleepHours * 60);
  return (
    <>
      {steps !== null && (
        <Pill
          icon={Footprints}
          text={t('steps', { steps })}
          spoken={t('stepsToday', { count: steps })}
        />
      )}
      {duration !== null && <Pill icon={Moon} text={duration} spoken={t('slept', { duration })} />}
    </>
  );
}

const useStyles = themedStyles(({ surfaces, gutter }) => ({
  pill: {
    paddingHorizontal: gutter - space.sm,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    ...surfaces.outlined,
  },
}));
