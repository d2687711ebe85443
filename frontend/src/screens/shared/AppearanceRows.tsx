import { THEME_CHOICES } from '@pado/core/model/settings';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { Segments } from '../../components/Segments';
import { LANGUAGES } from '../../i18n/languages';
import { useT } from '../../i18n/useT';
import { saveSettings } from '../../services/account/settings';
import { usePreferences } from '../../store/useApp';
import { useAction } from './useAction';

export function AppearanceRows(): ReactElement {
  const t = useT('settings');
  const { locale, theme } = usePreferences();
  const save = useAction(saveSettings);
  const themes = THEME_CHOICES.map((value) => ({ value, label: t(`themes.${value}`) }));
  return (
    <>
      <ListRow icon={Languages} label={t('language')}>
        <Segments
          label={t('language')}
          options={LANGUAGES}
          value={locale}
          onChange={(chosen) => save.mutate({ locale: chosen })}
        />
      </ListRow>
      <ListRow icon={SunMoon} label={t('theme')}>
        <Segments
          label={t('theme')}
          options={themes}
          value={theme}
          onChange={(chosen) => save.mutate({ theme: chosen })}
        />
      </ListRow>
    </>
  );
}
