import { phone } from '../phone';

export const AndroidImportance = { DEFAULT: 5, HIGH: 6, MAX: 7 };

export async function getPermissionsAsync() {
  return { granted: phone.notificationsAllowed, canAskAgain: true };
}
export const requestPermissionsAsync = getPermissionsAsync;

export function setNotificationHandler() {}
export async function setNotificationChannelAsync() {}
export async function dismissAllNotificationsAsync() {
  phone.notifications.length = 0;
}

export async function scheduleNotificationAsync({ content }: { content: object }) {
  if (phone.notificationsAllowed) phone.notifications.push(content);
  return String(phone.notifications.length);
}

/** A test taps a notification with `phone.emit('notificationTap', response)`. */
export function addNotificationResponseReceivedListener(listener: () => void) {
  return phone.listen('notificationTap', listener);
}

export function getLastNotificationResponse() {
  return phone.launchingNotification;
}
export function clearLastNotificationResponse() {
  phone.launchingNotification = null;
}
