import Code from 'lucide-react-native/icons/code';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Header } from '../../components/Header';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { WaveGlyph } from '../../components/wave/WaveGlyph';
import { useT } from '../../i18n/useT';
import { useDevice } from '../../store/useApp';
import { space } from '../../theme/sizes';
import type { ScreenProps } from '../routes';

const WAVE_SIZE = 112;

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const t = useT('about');
  const common = useT('common');
  const settings = useT('settings');
  const { appVersion } = useDevice().info;
  return (
    <Screen header={<Header title={settings('page.About')} />}>
      <Column centred gap="lg" style={styles.hero}>
        <WaveGlyph mood={null} size={WAVE_SIZE} />
        <Column centred>
          <Text variant="title">{common('appName')}</Text>
          <Text tone="muted" selectable>
            {t('version', { version: appVersion })}
          </Text>
        </Column>
        <Text centred>{t('story')}</Text>
      </Column>
      <ListGroup footnote={t('notMedical')}>
        <ListRow
          icon={ShieldCheck}
          label={t('page.privacy')}
          onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
        />
        <ListRow
          icon={FileText}
          label={t('page.terms')}
          onPress={() => navigation.navigate('Legal', { page: 'terms' })}
        />
        <ListRow
          icon={Code}
          label={t('licences')}
          onPress={() => navigation.navigate('Licences')}
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ hero: { paddingTop: space.xxl, paddingBottom: space.md } });
