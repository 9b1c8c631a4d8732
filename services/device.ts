import "intl-pluralrules";
import { onAuthStateChanged } from "firebase/auth";
import type { i18n } from "i18next";
import type { StoreApi } from "zustand/vanilla";
import { createI18n } from "@/domain/i18n";
import type { AppPorts } from "@/types/ports";
import { type Clock, createClock } from "./clock";
import { reconnectWithNetwork } from "./live/reconnect";
import { createNetwork, type Network } from "./network";
import { loadPreferences, type Preferences } from "./storage/preferences";

/** The services that exist whether or not anyone is signed in. */
export interface Device {
  ports: AppPorts;
  preferences: StoreApi<Preferences>;
  clock: Clock;
  network: Network;
  i18n: i18n;
}

export async function openDevice(ports: AppPorts): Promise<Device> {
  const preferences = await loadPreferences();
  const i18n = createI18n(preferences.getState().language);
  preferences.subscribe(({ language }) => {
    if (language !== i18n.language) void i18n.changeLanguage(language);
  });
  onAuthStateChanged(ports.auth, (user) => preferences.setState({ accountId: user?.uid ?? null }));
  const network = createNetwork();
  reconnectWithNetwork(ports.firestore, network);
  return { ports, preferences, i18n, clock: createClock(preferences), network };
}
