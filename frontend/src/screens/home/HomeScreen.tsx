import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { useT } from '../../i18n/useT';
import { InsightCard } from '../coach/InsightCard';
import { HealthPills } from '../health/HealthPills';
import { AdBanner } from '../premium/AdBanner';
import { useRouter } from '../routes';
import { SyncCards } from '../sync/SyncCards';
import { CheckInButton } from './CheckInButton';
import { Greeting } from './Greeting';
import { TodayCard } from './TodayCard';

export function HomeScreen(): ReactElement {
  const t = useT('settings');
  const router = useRouter();
  const header = (
    <Row>
      <Row grow wrap>
        <HealthPills />
      </Row>
      <IconButton icon={Settings} label={t('title')} onPress={() => router.navigate('Settings')} />
    </Row>
  );

  return (
    <Screen isTab header={header}>
      <Greeting />
      <CheckInButton />
      <InsightCard />
      <TodayCard />
      <SyncCards />
      <AdBanner />
    </Screen>
  );
}
