export const notifications = {};

export function resetNotifications() {
  Object.assign(notifications, {
    permission: { granted: true, canAskAgain: true },
    scheduled: [],
    presented: [],
    lastResponse: null,
    listeners: new Set(),
  });
}

export function tapNotification(request) {
  const response = { notification: { request } };
  notifications.lastResponse = response;
  for (const listener of notifications.listeners) listener(response);
}

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: "date" };
export const setNotificationChannelAsync = jest.fn(async () => null);
export const setNotificationHandler = jest.fn();
export const getPermissionsAsync = async () => notifications.permission;
export const requestPermissionsAsync = jest.fn(getPermissionsAsync);
export const getLastNotificationResponse = () => notifications.lastResponse;

export function clearLastNotificationResponse() {
  notifications.lastResponse = null;
}

export function addNotificationResponseReceivedListener(listener) {
  notifications.listeners.add(listener);
  return { remove: () => notifications.listeners.delete(listener) };
}

export async function scheduleNotificationAsync(request) {
  (request.trigger.type ? notifications.scheduled : notifications.presented).push(request);
}

export async function cancelAllScheduledNotificationsAsync() {
  notifications.scheduled = [];
}
