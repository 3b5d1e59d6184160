import { toast } from '../../components';
import type { Reminder } from './reminders';

let timers: ReturnType<typeof setTimeout>[] = [];

/** A browser cannot schedule a notification, so the open page says it instead. */
export async function setReminders(reminders: Reminder[]): Promise<void> {
  timers.forEach(clearTimeout);
  timers = reminders.map(({ kind, inMs, title }) =>
    setTimeout(() => toast(title, { tone: kind === 'overrun' ? 'urgent' : 'recommended' }), inMs),
  );
}
