import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { Byline } from '../../components/Byline';
import { useT } from '../../i18n/useT';

/** Goes with every text that the AI wrote, and with no other. */
export function AiMark(): ReactElement {
  return <Byline icon={Sparkles} text={useT('coach')('byAi')} />;
}
