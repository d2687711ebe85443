import { APP_ID, PREMIUM_ID, type Subscription } from '@pado/core/model/subscription';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Gem from 'lucide-react-native/icons/gem';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { useT } from '../../i18n/useT';
import { useDevice } from '../../store/useApp';
import { useOpenLink } from '../shared/useOpenLink';

const MANAGE_URLS = {
  ios: 'https://apps.apple.com/account/subscriptions',
  android: `https://play.google.com/store/account/subscriptions?sku=${PREMIUM_ID}&package=${APP_ID}`,
};

export function PlanRows({ plan, platform }: Subscription): ReactElement {
  const t = useT('premium');
  const openLink = useOpenLink();
  const isSoldHere = useDevice().info.platform === platform;
  return (
    <>
      <ListRow icon={Gem} label={t('plans')} value={t(`plan.${plan}`)} />
      <ListRow
        icon={ExternalLink}
        label={t('manage')}
        detail={
          isSoldHere ? t('manageHere', { store: t(`store.${platform}`) }) : t('manageElsewhere')
        }
        onPress={isSoldHere ? () => openLink(MANAGE_URLS[platform]) : undefined}
      />
    </>
  );
}
