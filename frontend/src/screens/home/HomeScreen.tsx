import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { useT } from '../../i18n/useT';
import { space } from '../../theme/sizes';
import { InsightCard } from '../coach/InsightCard';
import { HealthPills } from '../health/HealthPills';
import { AdBanner } from '../premium/AdBanner';
import { useRouter } from '../routes';
import { SaveCodeReminder } from '../sync/KeyReminder';
import { SyncCards } from '../sync/SyncCards';
import { CheckInButton } from './CheckInButton';
import { Greeting } from './Greeting';
import { TodayCard } from './TodayCard';

export function HomeScreen(): ReactElement {
  const t = useT('settings');
  const router = useRouter();
  const openSettings = (): void => router.navigate('Settings');
  return (
    <Screen isTab banner={<AdBanner />}>
      <Column>
        <Row style={styles.bar}>
          <Row grow wrap>
            <HealthPills />
          </Row>
          <IconButton icon={Settings} label={t('title')} onPress={openSettings} />
        </Row>
        <Greeting />
      </Column>
      <CheckInButton />
      <SyncCards />
      <InsightCard />
      <TodayCard />
      <SaveCodeReminder />
    </Screen>
  );
}

// Level with the headers of other screens.
const styles = StyleSheet.create({ bar: { marginTop: -space.xs } });
