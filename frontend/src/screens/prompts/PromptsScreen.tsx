import BellRing from 'lucide-react-native/icons/bell-ring';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { Header } from '../../components/Header';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useT } from '../../i18n/useT';
import { promptStatusOf } from '../../services/prompts/schedulePrompts';
import { useSession } from '../../store/useSession';
import { useWatched } from '../../store/useWatched';
import { NotificationsOffNotice } from './NotificationsOffNotice';
import { usePromptRule } from './usePromptRule';
import { WindowEditor } from './WindowEditor';

/** Says how many are left but never when: an expected prompt would not catch an ordinary moment. */
function RestOfTodayNotice(): ReactElement | null {
  const t = useT('prompts');
  const status = useWatched(promptStatusOf(useSession()));
  if (status === 'paused') return <Notice icon={Moon} text={t('today.paused')} />;
  if (status === 0) return <Notice icon={Moon} text={t('today.none')} />;
  if (typeof status !== 'number') return null;
  return <Notice icon={BellRing} text={t('today.left', { count: status })} />;
}

export function PromptsScreen(): ReactElement {
  const t = useT('settings');
  const { query, save } = usePromptRule();
  return (
    <Screen header={<Header title={t('page.Prompts')} />}>
      <NotificationsOffNotice />
      <Loaded query={query}>
        {(rule) => <WindowEditor rule={rule} onChange={save} dialAt="top" />}
      </Loaded>
      <RestOfTodayNotice />
    </Screen>
  );
}
