import type { Coordinates } from '@pado/core/model/place';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useT } from '../../i18n/useT';
import { useRouter } from '../routes';

export function ShowOnMap(focus: Coordinates): ReactElement {
  const t = useT('triggers');
  const router = useRouter();
  return (
    <Button
      compact
      look="tinted"
      icon={MapIcon}
      label={t('detail.showOnMap')}
      onPress={() => router.popTo('Tabs', { screen: 'Map', params: { focus } })}
    />
  );
}
