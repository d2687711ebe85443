import type { Subscription } from '@pado/core/model/subscription';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { WaveGlyph } from '../../components/wave/WaveGlyph';
import { useFormat, useT } from '../../i18n/useT';
import { dateAt } from '../../services/time';
import { useDevice } from '../../store/useApp';
import { useProfile, useTier } from '../../store/useSession';
import { size } from '../../theme/sizes';

export function StatusCard({ subscription }: { subscription: Subscription | null }): ReactElement {
  const t = useT('premium');
  const format = useFormat();
  const { clock } = useDevice();
  const { premiumUntil } = useProfile();
  const isPremium = useTier() === 'premium';

  function standing(): string {
    if (premiumUntil === null) return t('status.neverPaid');
    const date = format.date(dateAt(clock, premiumUntil), 'dayWithYear');
    const renewal = subscription?.renewal;
    if (isPremium)
      return t(renewal === 'automatic' ? 'status.renews' : 'status.runsUntil', { date });
    return t(renewal === 'refunded' ? 'status.refunded' : 'status.ended', { date });
  }

  return (
    <Card look={isPremium ? 'tinted' : 'plain'}>
      <Row gap="lg">
        <WaveGlyph mood={null} size={size.button} />
        <Column grow>
          <Text variant="figure">{t(isPremium ? 'name' : 'status.free')}</Text>
          <Text tone="muted">{standing()}</Text>
        </Column>
      </Row>
    </Card>
  );
}
