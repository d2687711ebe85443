import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useT } from '../../i18n/useT';
import { useRouter } from '../routes';
import { CardLink } from './CardLink';

/** Leads to the consent switch, beside the words that say what it sends. */
export function OfferAiButton(): ReactElement {
  const label = useT('coach')('offerAi');
  const router = useRouter();
  return <CardLink icon={Sparkles} label={label} onPress={() => router.navigate('AiSettings')} />;
}
