import EyeOff from 'lucide-react-native/icons/eye-off';
import Footprints from 'lucide-react-native/icons/footprints';
import InfinityMark from 'lucide-react-native/icons/infinity';
import Mail from 'lucide-react-native/icons/mail';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
import { useT } from '../../i18n/useT';

const BENEFITS = [
  ['checkIns', InfinityMark],
  ['reports', Sparkles],
  ['actions', Footprints],
  ['ads', EyeOff],
  ['support', Mail],
] as const;

export function Benefits({ isBrief }: { isBrief?: boolean }): ReactElement {
  const t = useT('premium');
  return (
    <Card>
      <Column gap={isBrief ? 'sm' : 'md'}>
        {BENEFITS.map(([key, icon]) => (
          <Row key={key} gap="md" accessible>
            <Icon of={icon} tone="primary" />
            <Column grow>
              <Text weight="medium">{t(`benefit.${key}`)}</Text>
              {!isBrief && <Caption>{t(`benefitDetail.${key}`)}</Caption>}
            </Column>
          </Row>
        ))}
      </Column>
    </Card>
  );
}
