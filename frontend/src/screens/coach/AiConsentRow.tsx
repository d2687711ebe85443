import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { SwitchRow } from '../../components/SwitchRow';
import { useT } from '../../i18n/useT';
import { setAiConsent } from '../../services/coach/consent';
import { useSettings } from '../../store/useSession';
import { useAction } from '../shared/useAction';

export function AiConsentRow(): ReactElement {
  const t = useT('aiPrivacy');
  const { aiConsent } = useSettings();
  const { mutate } = useAction(setAiConsent);
  return (
    <SwitchRow
      icon={Sparkles}
      label={t('ai')}
      detail={t('aiDetail')}
      isOn={aiConsent}
      onChange={mutate}
    />
  );
}
