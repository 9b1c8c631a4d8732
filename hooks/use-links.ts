import { openURL } from "expo-linking";
import { openBrowserAsync } from "expo-web-browser";
import { useDevice } from "@/context/device-context";
import { AppError } from "@/domain/app-error";
import { type Action, useAction } from "./use-action";

function throwLinkError(error: unknown): never {
  throw new AppError("link_unsupported", String(error));
}

/** Opens the dialler with `phone`, or with the support number by default. */
export function usePhoneCall(phone?: string): Action {
  const { supportPhone } = useDevice().ports.settings;
  return useAction(() => openURL(`tel:${phone ?? supportPhone}`).catch(throwLinkError));
}

export function useHelpPages(): Action {
  const { helpUrl } = useDevice().ports.settings;
  return useAction(() => openBrowserAsync(helpUrl).catch(throwLinkError));
}
