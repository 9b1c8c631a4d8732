import { createPushService } from "@/release/adapters/push-service";
import {
  AndroidImportance,
  notifications,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  tapNotification,
} from "../fakes/notifications";

const ALERT = { title: "Papers", body: "Insurance ends soon", target: { screen: "home" } };

test.each([
  ["granted", { granted: true, canAskAgain: true }],
  ["undetermined", { granted: false, canAskAgain: true }],
  ["denied", { granted: false, canAskAgain: false }],
])("the permission is reported as %s", async (expected, permission) => {
  notifications.permission = permission;
  const push = createPushService();
  expect([await push.getPermission(), await push.register()]).toEqual([expected, expected]);
});

test("a channel that the user switched off is reported as denied", async () => {
  notifications.channel = { importance: AndroidImportance.NONE };
  expect(await createPushService().getPermission()).toBe("denied");
});

test("the alerts of an earlier run of the app are replaced", async () => {
  await createPushService().replaceScheduledAlerts([{ ...ALERT, at: 1000 }]);
  await createPushService().replaceScheduledAlerts([{ ...ALERT, at: 2000 }]);
  expect(notifications.scheduled).toMatchObject([{ trigger: { date: 2000 } }]);
});

test("the permission is not requested before the channel exists", async () => {
  setNotificationChannelAsync.mockReturnValueOnce(new Promise(() => {}));
  void createPushService().register();
  await jest.advanceTimersByTimeAsync(0);
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

test("of two concurrent replacements, only the second stays scheduled", async () => {
  const push = createPushService();
  await Promise.all([1000, 2000].map((at) => push.replaceScheduledAlerts([{ ...ALERT, at }])));
  expect(notifications.scheduled).toMatchObject([
    { trigger: { type: "date", date: 2000, channelId: "alerts" } },
  ]);
});

describe("replacing the schedule with equal alerts", () => {
  const alerts = [{ ...ALERT, at: 1000 }];

  test("schedules nothing again", async () => {
    const push = createPushService();
    await push.replaceScheduledAlerts(alerts);
    await push.replaceScheduledAlerts([...alerts]);
    expect(scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  test("schedules them again if the system has dropped them", async () => {
    const push = createPushService();
    await push.replaceScheduledAlerts(alerts);
    notifications.scheduled = [];
    await push.replaceScheduledAlerts(alerts);
    expect(notifications.scheduled).toHaveLength(1);
  });

  test("schedules them again after a failed replacement", async () => {
    const push = createPushService();
    await push.replaceScheduledAlerts(alerts);
    scheduleNotificationAsync.mockRejectedValueOnce(new Error("scheduling failed"));
    await expect(push.replaceScheduledAlerts([{ ...ALERT, at: 2000 }])).rejects.toThrow();
    await push.replaceScheduledAlerts(alerts);
    expect(notifications.scheduled).toMatchObject([{ trigger: { date: 1000 } }]);
  });
});

test("an open app shows a live alert but not a scheduled one", async () => {
  const push = createPushService();
  await push.showAlert(ALERT);
  await push.replaceScheduledAlerts([{ ...ALERT, at: 1000 }]);
  const [{ handleNotification }] = setNotificationHandler.mock.lastCall;
  expect(await handleNotification({ request: notifications.presented[0] })).toMatchObject({
    shouldShowBanner: true,
  });
  expect(await handleNotification({ request: notifications.scheduled[0] })).toMatchObject({
    shouldShowBanner: false,
  });
});

test("a tap delivers the alert's target until the handler unsubscribes", async () => {
  const push = createPushService();
  const handler = jest.fn();
  await push.showAlert(ALERT);
  const unsubscribe = push.onMessage(handler);
  tapNotification(notifications.presented[0]);
  unsubscribe();
  tapNotification(notifications.presented[0]);
  expect(handler.mock.calls).toEqual([[ALERT.target]]);
});

test("the tap that launched the app is delivered once", async () => {
  const push = createPushService();
  const handler = jest.fn();
  await push.showAlert(ALERT);
  tapNotification(notifications.presented[0]);
  push.onMessage(handler);
  push.onMessage(handler);
  expect(handler.mock.calls).toEqual([[ALERT.target]]);
});
