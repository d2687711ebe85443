import { exampleDay } from '@pado/core/prompts/suggestions';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Gem from 'lucide-react-native/icons/gem';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Info from 'lucide-react-native/icons/info';
import Mail from 'lucide-react-native/icons/mail';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Tags from 'lucide-react-native/icons/tags';
import Upload from 'lucide-react-native/icons/upload';
import Vibrate from 'lucide-react-native/icons/vibrate';
import { useMemo, type ReactElement } from 'react';
import { Header } from '../../components/Header';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import type { settings } from '../../i18n/messages';
import { useT } from '../../i18n/useT';
import { usePreferences } from '../../store/useApp';
import { useProfile, useSettings, useTier } from '../../store/useSession';
import { HealthRow } from '../health/HealthRow';
import { AppLockRow } from '../lock/AppLockRow';
import { LocationRow } from '../map/LocationRow';
import { NotificationsOffNotice } from '../prompts/NotificationsOffNotice';
import { usePromptRule } from '../prompts/usePromptRule';
import { useRouter } from '../routes';
import { AppearanceRows } from '../shared/AppearanceRows';
import { useAction } from '../shared/useAction';
import { BackupRows } from '../sync/BackupRows';

interface PageRowProps {
  to: keyof typeof settings.en.page;
  icon: LucideIcon;
  value?: string;
  detail?: string;
}

function PageRow({ to, ...row }: PageRowProps): ReactElement {
  const t = useT('settings');
  const router = useRouter();
  return <ListRow {...row} label={t(`page.${to}`)} onPress={() => router.navigate(to)} />;
}

/** How many prompts really come, which the windows may make fewer than were asked for. */
function PromptsRow(): ReactElement {
  const t = useT('settings');
  const rule = usePromptRule().query.data;
  const times = useMemo(() => rule && exampleDay(rule).length, [rule]);
  const value = times ? t('promptsPerDay', { times }) : t('off');
  return <PageRow to="Prompts" icon={Bell} value={rule && value} />;
}

function HapticsRow(): ReactElement {
  const t = useT('settings');
  const change = useAction(({ preferences }, haptics: boolean) => preferences.change({ haptics }));
  return (
    <SwitchRow
      icon={Vibrate}
      label={t('haptics')}
      isOn={usePreferences().haptics}
      onChange={change.mutate}
    />
  );
}

export function SettingsScreen(): ReactElement {
  const t = useT('settings');
  const { email } = useProfile();
  const tier = useTier();
  const { aiConsent } = useSettings();
  return (
    <Screen header={<Header title={t('title')} />}>
      <NotificationsOffNotice />
      <ListGroup>
        <PageRow to="Account" icon={CircleUserRound} detail={email ?? t('passkeyAccount')} />
        <PageRow to="Subscription" icon={Gem} value={t(`tier.${tier}`)} />
      </ListGroup>
      <ListGroup label={t('group.checkIns')}>
        <PromptsRow />
        <PageRow to="Situations" icon={Tags} />
        <HapticsRow />
      </ListGroup>
      <ListGroup label={t('group.appearance')}>
        <AppearanceRows />
      </ListGroup>
      <ListGroup label={t('group.privacy')}>
        <HealthRow />
        <LocationRow />
        <PageRow to="AiSettings" icon={Sparkles} value={t(aiConsent ? 'on' : 'off')} />
        <AppLockRow />
      </ListGroup>
      <ListGroup label={t('group.backup')}>
        <BackupRows />
      </ListGroup>
      <ListGroup label={t('group.data')}>
        <PageRow to="Export" icon={Upload} />
        <PageRow to="Import" icon={Download} />
        <PageRow to="ShareReport" icon={FileText} />
      </ListGroup>
      <ListGroup label={t('group.help')}>
        <PageRow to="HelpLines" icon={HeartHandshake} />
        <PageRow to="Support" icon={Mail} />
        <PageRow to="About" icon={Info} />
      </ListGroup>
    </Screen>
  );
}
