import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Press } from '../../components/Press';
import { Column, Row } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
import { useT } from '../../i18n/useT';
import { size, space } from '../../theme/sizes';
import { useRouter } from '../routes';

const PAGES = ['terms', 'privacy'] as const;

export function LegalLinks(): ReactElement {
  const t = useT('signIn');
  const about = useT('about');
  const router = useRouter();
  return (
    <Column style={styles.block}>
      <Caption centred>{t('agreement')}</Caption>
      <Row gap="lg" wrap style={styles.links}>
        {PAGES.map((page) => (
          <Press
            key={page}
            role="link"
            onPress={() => router.navigate('Legal', { page })}
            style={styles.link}
          >
            <Text variant="caption" weight="semibold" tone="primary">
              {about(`page.${page}`)}
            </Text>
          </Press>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  block: { marginTop: space.xs },
  links: { justifyContent: 'center', rowGap: 0, marginTop: -space.sm },
  link: { minHeight: size.touch, justifyContent: 'center' },
});
