import type { ReactElement } from 'react';
import { Press } from '../../components/Press';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useT } from '../../i18n/useT';
import { useDevice } from '../../store/useApp';
import { useTier } from '../../store/useSession';
import { radius, size, space } from '../../theme/sizes';
import { themedStyles } from '../../theme/themedStyles';
import { useRouter } from '../routes';

/** One line above the tab bar, at any text size. */
export function AdBanner(): ReactElement | null {
  const t = useT('premium');
  const styles = useStyles();
  const router = useRouter();
  const { Banner } = useDevice().adSlot;
  if (useTier() === 'premium') return null;
  return (
    <Row role="complementary" aria-label={t('ad.name')} style={styles.strip}>
      <Column style={styles.badge}>
        <Text variant="micro" tone="muted" maxScale="picture">
          {t('ad.badge')}
        </Text>
      </Column>
      <Column grow>
        <Banner />
      </Column>
      <Press onPress={() => router.navigate('Paywall')} style={styles.remove}>
        <Text variant="caption" weight="semibold" tone="primary" maxScale="picture">
          {t('ad.remove')}
        </Text>
      </Press>
    </Row>
  );
}

const useStyles = themedStyles(({ colours, gutter }) => ({
  strip: {
    paddingHorizontal: gutter,
    paddingBottom: space.md, // Clear of the tab bar's raised button.
    borderTopWidth: 1,
    borderTopColor: colours.hairline,
    backgroundColor: colours.soft,
  },
  badge: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colours.card,
  },
  remove: { minHeight: size.touch, justifyContent: 'center' },
}));
