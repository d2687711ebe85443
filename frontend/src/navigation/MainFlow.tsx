import type { ReactElement } from 'react';
import { AboutScreen } from '../screens/about/AboutScreen';
import { LegalScreen } from '../screens/about/LegalScreen';
import { LicencesScreen } from '../screens/about/LicencesScreen';
import { AccountScreen } from '../screens/account/AccountScreen';
import { ChangeEmailScreen } from '../screens/account/ChangeEmailScreen';
import { HelpLinesScreen } from '../screens/care/HelpLinesScreen';
import { CheckInScreen } from '../screens/checkIn/CheckInScreen';
import { EntryDetailScreen } from '../screens/checkIn/EntryDetailScreen';
import { AiRequestPreviewScreen } from '../screens/coach/AiRequestPreviewScreen';
import { AiSettingsScreen } from '../screens/coach/AiSettingsScreen';
import { GuideScreen } from '../screens/guide/GuideScreen';
import { EntryListScreen } from '../screens/history/EntryListScreen';
import { UndoToast } from '../screens/history/UndoToast';
import { PaywallScreen } from '../screens/premium/PaywallScreen';
import { SubscriptionScreen } from '../screens/premium/SubscriptionScreen';
import { PromptsScreen } from '../screens/prompts/PromptsScreen';
import { RecommendationScreen } from '../screens/recommendation/RecommendationScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SituationsScreen } from '../screens/situations/SituationsScreen';
import { SupportScreen } from '../screens/support/SupportScreen';
import { RecoveryCodeScreen } from '../screens/sync/RecoveryCodeScreen';
import { UnlockScreen } from '../screens/sync/UnlockScreen';
import { ExportScreen } from '../screens/transfer/ExportScreen';
import { ImportScreen } from '../screens/transfer/ImportScreen';
import { ShareReportScreen } from '../screens/transfer/ShareReportScreen';
import { TriggerDetailScreen } from '../screens/triggers/TriggerDetailScreen';
import { motion } from '../theme/sizes';
import { Flow, Stack } from './Flow';
import { Tabs } from './Tabs';
import { useCheckInRequests } from './useCheckInRequests';

const QUICK_FADE = { animation: 'fade', animationDuration: motion.quickMs } as const;

export function MainFlow(): ReactElement | null {
  const start = useCheckInRequests();
  if (!start) return null;
  return (
    <Flow toast={<UndoToast />} {...start}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="CheckIn" component={CheckInScreen} options={QUICK_FADE} />
      <Stack.Screen name="EntryDetail" component={EntryDetailScreen} />
      <Stack.Screen name="EntryList" component={EntryListScreen} />
      <Stack.Screen name="Situations" component={SituationsScreen} />
      <Stack.Screen name="Recommendation" component={RecommendationScreen} options={QUICK_FADE} />
      <Stack.Screen name="Guide" component={GuideScreen} />
      <Stack.Screen name="AiSettings" component={AiSettingsScreen} />
      <Stack.Screen name="AiRequestPreview" component={AiRequestPreviewScreen} />
      <Stack.Screen name="TriggerDetail" component={TriggerDetailScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Prompts" component={PromptsScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
      <Stack.Screen name="RecoveryCode" component={RecoveryCodeScreen} />
      <Stack.Screen name="Unlock" component={UnlockScreen} />
      <Stack.Screen name="Paywall" component={PaywallScreen} />
      <Stack.Screen name="Subscription" component={SubscriptionScreen} />
      <Stack.Screen name="Support" component={SupportScreen} />
      <Stack.Screen name="HelpLines" component={HelpLinesScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Legal" component={LegalScreen} />
      <Stack.Screen name="Licences" component={LicencesScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="ShareReport" component={ShareReportScreen} />
    </Flow>
  );
}
