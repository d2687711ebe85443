import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { SwitchRow } from '../../components/SwitchRow';
import { useT } from '../../i18n/useT';
import { allowLocationInSettings, switchLocation } from '../../services/location/access';
import { useAction } from '../shared/useAction';
import { useLocationAccess } from './useLocationAccess';

export function LocationRow(): ReactElement {
  const t = useT('map');
  const common = useT('common');
  const access = useLocationAccess().data;
  const change = useAction(switchLocation);
  const allow = useAction(allowLocationInSettings);
  return (
    <SwitchRow
      icon={MapPin}
      label={t('row.label')}
      detail={t(access === 'denied' ? 'row.denied' : 'row.purpose')}
      isOn={access === 'on'}
      onChange={change.mutate}
    >
      {access === 'denied' && (
        <Button compact look="tinted" label={common('openPhoneSettings')} onPress={allow.mutate} />
      )}
    </SwitchRow>
  );
}
