import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Column, Row } from '../../components/Stack';
import { useT } from '../../i18n/useT';
import { confirmPurchase, restorePurchases } from '../../services/billing/checkout';
import { space } from '../../theme/sizes';
import { themedStyles } from '../../theme/themedStyles';
import { useRouter } from '../routes';
import { Offers } from './Offers';
import type { Checkout } from './useCheckout';

interface PaywallFooterProps {
  checkout: Checkout;
  isPinned: boolean;
}

export function PaywallFooter({ checkout, isPinned }: PaywallFooterProps): ReactElement {
  const t = useT('premium');
  const styles = useStyles();
  const router = useRouter();
  const { notice, outcome, isBusy, run } = checkout;
  return (
    <Column gap="sm" style={isPinned && styles.ruledOff}>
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

const useStyles = themedStyles(({ colours, gutter }) => ({
  ruledOff: {
    marginTop: -space.sm,
    marginHorizontal: -gutter,
    paddingTop: space.md,
    paddingHorizontal: gutter,
    borderTopWidth: 1,
    borderTopColor: colours.hairline,
  },
  links: { justifyContent: 'center', gap: 0, marginVertical: -space.sm },
}));
