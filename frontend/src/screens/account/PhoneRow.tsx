import { removePhone, type Phone } from '@pado/core/api/account';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { useT } from '../../i18n/useT';
import { RemoveButton } from './RemoveButton';
import { useDateOf } from './useDateOf';

interface PhoneRowProps {
  phone: Phone;
  onChange: () => unknown;
}

export function PhoneRow({
  phone: { id, name, lastSeenAt, isCurrent },
  onChange,
}: PhoneRowProps): ReactElement {
  const t = useT('account');
  const date = useDateOf(lastSeenAt);
  const phone = name ?? t('unnamedPhone');
  if (isCurrent) return <ListRow icon={Smartphone} label={phone} detail={t('phones.current')} />;
  return (
    <ListRow
      icon={Smartphone}
      label={phone}
      detail={t('phones.lastSeen', { date })}
      trailing={
        <RemoveButton
          label={t('phones.remove', { phone })}
          title={t('phones.removeTitle', { phone })}
          body={t('phones.removeBody')}
          remove={({ api }) => api.call(removePhone, { id })}
          onRemoved={onChange}
        />
      }
    />
  );
}
