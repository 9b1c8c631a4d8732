import { router } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import { openSettings } from "expo-linking";
import { useAccount } from "@/context/account-context";
import { useDevice } from "@/context/device-context";
import { useSession } from "@/context/session-context";
import { ignoreError } from "@/services/ignore-error";
import { selectNotifications } from "@/services/live/queries";
import type { NotificationRecord } from "@/types/notifications";
import type { PermissionStatus } from "@/types/ports";
import { getTargetPath } from "./routes";
import { type Action, useAction } from "./use-action";
import { type ListResult, useLiveList } from "./use-live-list";

export function useNotifications(): ListResult<NotificationRecord> {
  const { id, partnerId } = useAccount().account;
  return useLiveList(partnerId === null ? null : selectNotifications(partnerId, id));
}

/** The stored English text is shown for a code that only a later release knows. */
export function useNotificationFormatter(): (notification: NotificationRecord) => string {
  const { t } = useTranslation();
  return ({ code, params, text }) =>
    t(`notificationTexts.${code}`, { ...params, defaultValue: "" }) || text;
}

interface NotificationActions {
  /** Marks the notification as read and opens `path`, which is its target by default. */
  open(notification: NotificationRecord, path?: string): void;
  markRead: Action<[notificationIds: string[]]>;
}

export function useNotificationActions(): NotificationActions {
  const { directWrites } = useSession();
  return {
    open({ id, read, target }, path = getTargetPath(target)) {
      if (!read) directWrites.markRead([id]).catch(ignoreError);
      router.navigate(path);
    },
    markRead: useAction(directWrites.markRead),
  };
}

/** `status` is null until it is known. `enable` prompts, or opens the settings after a denial. */
export function useNotificationPermission(): { status: PermissionStatus | null; enable: Action } {
  const { push } = useDevice().ports;
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  useEffect(() => {
    const refreshStatus = (): void => void push.getPermission().then(setStatus);
    refreshStatus();
    const subscription = AppState.addEventListener("change", refreshStatus);
    return () => subscription.remove();
  }, [push]);

  const enable = useAction(async () =>
    status === "denied" ? openSettings() : setStatus(await push.register()),
  );
  return { status, enable };
}
