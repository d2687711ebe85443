import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Column, Row } from '../../components/Stack';
import { useT } from '../../i18n/useT';
import { confirmPurchase, restorePurchases } from '../../services/billing/checkout';
import { space } from '../../theme/sizes';
import { useRouter } from '../routes';
import { Offers } from './Offers';
import type { Checkout } from './useCheckout';

export function PaywallFooter({ checkout }: { checkout: Checkout }): ReactElement {
  const t = useT('premium');
  const router = useRouter();
  const { notice, outcome, isBusy, run } = checkout;
  return (
    <Column gap="sm">
      {notice && <Notice {...notice} />}
      {outcome === 'unconfirmed' ? (
        <Button label={t('confirm')} busy={isBusy} onPress={() => run(confirmPurchase)} />
      ) : (
        <Offers checkout={checkout} />
      )}
      <Row wrap style={styles.links}>
        <Button
          compact
          look="plain"
          label={t('restore')}
          disabled={isBusy}
          onPress={() => run(restorePurchases)}
        />
        {(['terms', 'privacy'] as const).map((page) => (
          <Button
            key={page}
            compact
            look="plain"
            label={t(page)}
            onPress={() => router.navigate('Legal', { page })}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center', gap: 0, marginVertical: -space.sm },
});
