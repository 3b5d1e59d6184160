import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import type { Permission } from './permissions';

export const notificationPermission: Permission | undefined = {
  name: 'Notifications',
  purpose: 'Reminders as a job’s time runs out',
  check: () => getPermissionsAsync(),
  request: () => requestPermissionsAsync(),
};
