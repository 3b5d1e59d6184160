import * as Notifications from 'expo-notifications';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import { checkNotifications } from './permission';

export interface Reminder {
  kind: 'warning' | 'overrun';
  inMs: number;
  title: string;
  body: string;
}

const CHANNEL = 'job-time';
const KINDS: Reminder['kind'][] = ['warning', 'overrun'];

// Without a handler, a reminder that falls due while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

let asked = false;

async function mayRemind(): Promise<boolean> {
  // Android asks for the permission only once there is a channel. If ours cannot be made, a reminder goes to
  // the library's fallback channel.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: 'Time left on a job',
      importance: Notifications.AndroidImportance.HIGH,
    }).catch(console.warn);
  }
  const known = await checkNotifications();
  if (asked || known.status !== 'undetermined') return known.granted;
  // Android would let the question be put again at the next clock-on.
  asked = true;
  return (await Notifications.requestPermissionsAsync()).granted;
}

async function replace(reminders: Reminder[], from: number) {
  for (const kind of KINDS) {
    await Notifications.cancelScheduledNotificationAsync(kind);
    await Notifications.dismissNotificationAsync(kind);
  }
  if (reminders.length === 0 || !(await mayRemind())) return;
  for (const { kind, inMs, title, body } of reminders) {
    const seconds = Math.max(1, Math.round((from + inMs - Date.now()) / 1000));
    await Notifications.scheduleNotificationAsync({
      identifier: kind,
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        seconds,
        channelId: CHANNEL,
      },
    });
  }
}

const inTurn = pLimit(1);

/** Withdraws the earlier reminders and sets these. Calls take turns, so a quick pause cannot be overtaken by its clock-on. */
export function setReminders(reminders: Reminder[]): Promise<void> {
  const from = Date.now();
  return inTurn(() => replace(reminders, from)).catch(console.warn);
}
