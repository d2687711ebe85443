import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { useT } from '../../i18n/useT';
import { space } from '../../theme/sizes';
import { useRouter } from '../routes';

/** Leads to the consent switch, beside the words that say what it sends. */
export function OfferAiButton(): ReactElement {
  const t = useT('coach');
  const router = useRouter();
  return (
    <Button
      compact
      look="plain"
      icon={Sparkles}
      label={t('offerAi')}
      onPress={() => router.navigate('AiSettings')}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'flex-start', paddingHorizontal: 0, marginVertical: -space.sm },
});
