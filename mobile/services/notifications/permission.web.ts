/** A browser cannot schedule a reminder, so there is nothing to ask for. */
export const notificationPermission = undefined;
