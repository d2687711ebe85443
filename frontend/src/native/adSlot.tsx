import type { ReactElement } from 'react';
import { Text } from '../components/Text';
import type { AdSlot } from '../device/AdSlot';
import { useT } from '../i18n/useT';

function Placeholder(): ReactElement {
  const t = useT('premium');
  return (
    <Text variant="caption" tone="muted" maxScale="picture">
      {t('ad.placeholder')}
    </Text>
  );
}

/** Pado holds no ad SDK. */
export const adSlot: AdSlot = { Banner: Placeholder };
