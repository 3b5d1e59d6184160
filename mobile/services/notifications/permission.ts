import { PermissionStatus, type PermissionResponse } from 'expo';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import type { Permission } from '../device/permissions';

/** Android 13 and later report "denied" before the user has ever been asked. */
const unaskedIfAskable = (answer: PermissionResponse): PermissionResponse =>
  !answer.granted && answer.canAskAgain ? { ...answer, status: PermissionStatus.UNDETERMINED } : answer;

export const checkNotifications = async () => unaskedIfAskable(await getPermissionsAsync());

export const notificationPermission: Permission | undefined = {
  name: 'Notifications',
  purpose: 'Reminders as a job’s time runs out',
  check: checkNotifications,
  request: () => requestPermissionsAsync(),
};
