import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { Clock } from '../device/Clock';
import type { KeyValueStore } from '../device/KeyValueStore';
import type { Notifier, PromptPayload } from '../device/Notifier';
import type { Permission } from '../device/Permission';
import { createTapInbox } from './tapInbox';

const CHANNEL_ID = 'prompts';
const ASKED_KEY = 'notifier.asked';
/** Notifee throws on a time that passed while the prompts before it were being scheduled. */
const SHORTEST_NOTICE_MS = 5000;

/** Call it once, as the bundle loads: Android reports taps before any screen exists. */
export function createNotifier(storage: KeyValueStore, clock: Clock): Notifier {
  const taps = createTapInbox(storage);

  async function receiveTap(notification: Notification | undefined): Promise<void> {
    if (!notification?.id) return;
    await taps.receive(notification.id);
    // One check-in answers the older prompts in the tray too.
    void notifee.cancelDisplayedNotifications();
  }

  async function receiveEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) await receiveTap(detail.notification);
  }

  notifee.onBackgroundEvent(receiveEvent);
  notifee.onForegroundEvent((event) => void receiveEvent(event));

  async function permission(): Promise<Permission> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'unasked';
    if (authorizationStatus === AuthorizationStatus.DENIED) {
      // Android says "denied" before it has ever asked.
      return Platform.OS === 'android' && !(await storage.get(ASKED_KEY)) ? 'unasked' : 'denied';
    }
    return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'denied' : 'granted';
  }

  return {
    permission,
    async requestPermission() {
      await notifee.requestPermission({ alert: true, sound: true, badge: false });
      await storage.set(ASKED_KEY, 'yes');
      return permission();
    },
    async schedule(dates, payload) {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: payload.channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      const alarmManager = { type: await bestAlarmType() };
      for (const date of dates) {
        await notifee.createTriggerNotification(notificationFor(date, payload), {
          type: TriggerType.TIMESTAMP,
          timestamp: Math.max(date, clock.now() + SHORTEST_NOTICE_MS),
          alarmManager,
        });
      }
    },
    pending: async () => (await notifee.getTriggerNotificationIds()).map(Number),
    cancel: (dates) => notifee.cancelTriggerNotifications(dates.map(String)),
    cancelAll: () => notifee.cancelAllNotifications(),
    onOpen: taps.onOpen,
    launchReported: async () => receiveTap((await notifee.getInitialNotification())?.notification),
    openSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
  };
}

/** Without permission for exact alarms, asking for one schedules nothing and reports no error. */
async function bestAlarmType(): Promise<AlarmType> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.ENABLED
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

function notificationFor(date: number, { title, body }: PromptPayload): Notification {
  return {
    id: String(date),
    title,
    body,
    android: {
      channelId: CHANNEL_ID,
      category: AndroidCategory.REMINDER,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default', threadId: CHANNEL_ID },
  };
}
