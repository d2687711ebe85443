import ChartSpline from 'lucide-react-native/icons/chart-spline';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Introduction } from '../../components/Introduction';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useT } from '../../i18n/useT';
import { markCodeSaved, readRecoveryCode } from '../../services/sync/recovery';
import { useLocalQuery } from '../../store/useLocalQuery';
import { useHasLocked } from '../../store/useSync';
import type { ScreenProps } from '../routes';
import { useAction } from '../shared/useAction';
import { CodeCard } from './CodeCard';

const FACTS = [
  ['signIn', ChartSpline],
  ['opens', KeyRound],
  ['onlyYou', EyeOff],
] as const;

export function RecoveryCodeScreen({ navigation }: ScreenProps<'RecoveryCode'>): ReactElement {
  const t = useT('sync');
  const query = useLocalQuery({
    key: ['recoveryCode'],
    topics: ['versions'],
    read: readRecoveryCode,
  });
  const hasLocked = useHasLocked();
  const confirm = useAction((session) => markCodeSaved(session).then(() => navigation.goBack()));
  const enterCode = { label: t('enterCode'), onPress: () => navigation.navigate('Unlock') };
  const footer = query.data ? (
    <Button label={t('code.confirm')} busy={confirm.isPending} onPress={confirm.mutate} />
  ) : null;

  return (
    <Screen header={<Header title={t('code.title')} />} footer={footer}>
      <Loaded query={query}>
        {(code) =>
          code === null ? (
            <EmptyState
              icon={KeyRound}
              title={t('code.elsewhereTitle')}
              body={t('code.elsewhereBody')}
              action={enterCode}
            />
          ) : (
            <>
              <Introduction title={t('code.heading')} body={t('code.body')} />
              <CodeCard code={code} />
              {hasLocked && <Notice text={t('code.partial')} action={enterCode} />}
              <Facts />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}

function Facts(): ReactElement {
  const t = useT('sync');
  return (
    <ListGroup>
      {FACTS.map(([fact, icon]) => (
        <ListRow
          key={fact}
          icon={icon}
          label={t(`code.${fact}.label`)}
          detail={t(`code.${fact}.detail`)}
        />
      ))}
    </ListGroup>
  );
}
