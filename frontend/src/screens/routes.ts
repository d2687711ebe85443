import type { ActionKey } from '@pado/core/actions/catalogue';
import type { Coordinates } from '@pado/core/model/place';
import type { DateRange, LocalDate } from '@pado/core/time/localTime';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { CheckInSource } from '../services/checkIn/saveCheckIn';

export type InsightSegment = 'trend' | 'space' | 'calendar' | 'reports' | 'triggers';

export type TabRoutes = {
  Home: undefined;
  History: undefined;
  /** `date` is the day that Calendar opens on. */
  Insights: { segment: InsightSegment; date?: LocalDate } | undefined;
  Map: { focus: Coordinates } | undefined;
};

export type Routes = {
  Welcome: undefined;
  EmailSignIn: undefined;
  Account: undefined;
  ChangeEmail: undefined;

  Restoring: undefined;
  RecoveryCode: undefined;
  Unlock: undefined;

  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Settings: undefined;
  Prompts: undefined;

  CheckIn: { source: CheckInSource };
  EntryDetail: { entryId: string };
  EntryList: { title: string; of: DateRange | string[] };
  Situations: undefined;

  Recommendation: { entryId: string };
  Guide: { actionKey: ActionKey; recommendationId?: string };
  AiSettings: undefined;
  AiRequestPreview: undefined;

  TriggerDetail: { triggerId: string };

  /** `atLimit` is the check-in that the free limit held back. */
  Paywall: { atLimit: CheckInSource } | undefined;
  Subscription: undefined;
  Support: undefined;
  HelpLines: undefined;
  About: undefined;
  Legal: { page: 'privacy' | 'terms' };
  Licences: undefined;

  Export: undefined;
  Import: undefined;
  ShareReport: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function useRouter(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}
