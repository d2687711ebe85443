import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { Segments } from '../../components/Segments';
import { Column } from '../../components/Stack';
import { SwitchRow } from '../../components/SwitchRow';
import { Caption } from '../../components/Text';
import { useFormat, useT } from '../../i18n/useT';
import { appLockOf, LOCK_DELAYS_MINUTES } from '../../services/lock/appLock';
import { usePreferences } from '../../store/useApp';
import { useAction } from '../shared/useAction';

export function AppLockRow(): ReactElement {
  const t = useT('lock');
  const format = useFormat();
  const delay = usePreferences().lockAfterMinutes;
  const change = useAction((session, to: number | null) => appLockOf(session).setDelay(to));
  const options = LOCK_DELAYS_MINUTES.map((value) => ({
    value,
    label: value === 0 ? t('atOnce') : format.duration(value),
  }));

  return (
    <SwitchRow
      icon={ScanFace}
      label={t('name')}
      detail={t('about')}
      isOn={delay !== null}
      onChange={(isOn) => change.mutate(isOn ? 0 : null)}
    >
      {change.data === 'needsPasscode' ? (
        <Notice text={t('needsPasscode')} />
      ) : (
        delay !== null && (
          <Column gap="xs">
            <Caption>{t('when')}</Caption>
            <Segments label={t('when')} options={options} value={delay} onChange={change.mutate} />
          </Column>
        )
      )}
    </SwitchRow>
  );
}
