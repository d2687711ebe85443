import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { Header } from '../../components/Header';
import { ListGroup } from '../../components/ListGroup';
import { Loading } from '../../components/Loading';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useLocale, useT } from '../../i18n/useT';
import { failureText } from '../../services/api/failureText';
import { useIsOnline } from '../../store/useApp';
import { DeleteAccountRow } from './DeleteAccountRow';
import { AddPasskeyRow, EmailRow, PasskeyRow } from './MethodRows';
import { PhoneRow } from './PhoneRow';
import { SignOutRow } from './SignOutRow';
import { useAccess } from './useAccess';

export function AccountScreen(): ReactElement {
  const t = useT('account');
  const locale = useLocale();
  const isOnline = useIsOnline();
  const { data, error, isLoading, refetch } = useAccess();

  return (
    <Screen header={<Header title={t('title')} />}>
      {!isOnline && <Notice icon={WifiOff} text={t('offline')} />}
      {isOnline && error && (
        <Notice isError text={failureText(locale, error)} onRetry={() => void refetch()} />
      )}
      <ListGroup label={t('methods')}>
        <EmailRow />
        {data?.passkeys.map((passkey) => (
          <PasskeyRow
            key={passkey.id}
            passkey={passkey}
            isOnlyPasskey={data.passkeys.length === 1}
            onChange={refetch}
          />
        ))}
        <AddPasskeyRow onChange={refetch} />
      </ListGroup>
      {(data || isLoading) && (
        <ListGroup label={t('phones.title')}>
          {data?.phones.map((phone) => (
            <PhoneRow key={phone.id} phone={phone} onChange={refetch} />
          )) ?? <Loading />}
        </ListGroup>
      )}
      <ListGroup label={t('leaving')}>
        <SignOutRow />
        <DeleteAccountRow />
      </ListGroup>
    </Screen>
  );
}
