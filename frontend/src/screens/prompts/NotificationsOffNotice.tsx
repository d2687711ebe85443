import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { useT } from '../../i18n/useT';
import {
  askToNotify,
  promptStatusOf,
  schedulePrompts,
} from '../../services/prompts/schedulePrompts';
import { useSession } from '../../store/useSession';
import { useWatched } from '../../store/useWatched';
import { useAction } from '../shared/useAction';

/** Says what keeps prompts from coming and offers the way out. It goes when the cause does. */
export function NotificationsOffNotice(): ReactElement | null {
  const t = useT('prompts');
  const common = useT('common');
  const status = useWatched(promptStatusOf(useSession()));
  const openSettings = useAction(({ device }) => device.notifier.openSettings());
  const ask = useAction(askToNotify);
  const retry = useAction(schedulePrompts);
  if (status === 'failed')
    return <Notice isError icon={BellOff} text={t(status)} onRetry={retry.mutate} />;
  if (status !== 'denied' && status !== 'unasked') return null;

  const remedies = {
    denied: { label: common('openPhoneSettings'), onPress: openSettings.mutate },
    unasked: { label: t('allow'), onPress: ask.mutate },
  };
  return <Notice icon={BellOff} text={t(status)} action={remedies[status]} />;
}
