import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Stack';
import { useT } from '../../i18n/useT';
import { useDevice } from '../../store/useApp';
import { useTier } from '../../store/useSession';
import { radius, space } from '../../theme/sizes';
import { themedStyles } from '../../theme/themedStyles';
import { useRouter } from '../routes';

export function AdBanner(): ReactElement | null {
  const t = useT('premium');
  const styles = useStyles();
  const router = useRouter();
  const { Banner } = useDevice().adSlot;
  if (useTier() === 'premium') return null;
  return (
    <Row wrap role="complementary" aria-label={t('ad.name')} style={styles.frame}>
      <Badge label={t('ad.badge')} />
      <Column style={styles.slot}>
        <Banner />
      </Column>
      <Button
        compact
        look="plain"
        label={t('ad.remove')}
        onPress={() => router.navigate('Paywall')}
      />
    </Row>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  frame: {
    justifyContent: 'flex-end',
    paddingLeft: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.hairline,
  },
  slot: { flexGrow: 1 },
}));
