import { randomUUID } from "node:crypto";

export const notifications = {};

export function resetNotifications() {
  Object.assign(notifications, {
    permission: { granted: true, canAskAgain: true },
    channel: null,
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

export const AndroidImportance = { NONE: 2, HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: "date" };
export const setNotificationChannelAsync = jest.fn(async () => null);
export const getNotificationChannelAsync = async () => notifications.channel;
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

export const scheduleNotificationAsync = jest.fn(async (request) => {
  const identifier = randomUUID();
  const requests = request.trigger.type ? notifications.scheduled : notifications.presented;
  requests.push({ ...request, identifier });
  return identifier;
});

export async function cancelScheduledNotificationAsync(identifier) {
  notifications.scheduled = notifications.scheduled.filter(
    (request) => request.identifier !== identifier,
  );
}

export const getAllScheduledNotificationsAsync = async () => [...notifications.scheduled];
