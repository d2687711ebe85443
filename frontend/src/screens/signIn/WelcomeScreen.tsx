import type { Locale } from '@pado/core/model/settings';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { Screen } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { LANGUAGES } from '../../i18n/languages';
import { useLocale, useT } from '../../i18n/useT';
import { failureText } from '../../services/api/failureText';
import { useApp } from '../../store/useApp';
import { useTheme } from '../../theme/Theme';
import { LegalLinks } from './LegalLinks';
import { Pitch } from './Pitch';
import { SignInChoices } from './SignInChoices';

function WelcomeHeader(): ReactElement {
  const t = useT('common');
  const { preferences } = useApp();
  const locale = useLocale();
  const switchTo = (other: Locale): void =>
    void preferences
      .change({ locale: other })
      .catch((error: unknown) => showToast(failureText(other, error)));
  return (
    <Row spread>
      <Text variant="figure" tone="primary">
        {t('appName')}
      </Text>
      {LANGUAGES.filter(({ value }) => value !== locale).map(({ value, label }) => (
        <Chip key="other" icon={Languages} label={label} onPress={() => switchTo(value)} />
      ))}
    </Row>
  );
}

export function WelcomeScreen(): ReactElement {
  const { isTextLarge } = useTheme();
  const waysIn = (
    <>
      <SignInChoices />
      <LegalLinks />
    </>
  );
  return (
    <Screen header={<WelcomeHeader />} footer={!isTextLarge && waysIn}>
      <Pitch />
      {isTextLarge && waysIn}
    </Screen>
  );
}
