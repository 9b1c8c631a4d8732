import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";
import { DeviceProvider } from "@/context/device-context";
import type { AppPorts } from "@/types/ports";

const routes = require.context("../app");

/** Starts the app with the ports that an entry point provides. */
export function registerApp(ports: AppPorts): void {
  function App(): ReactNode {
    return (
      <DeviceProvider ports={ports}>
        <ExpoRoot context={routes} />
      </DeviceProvider>
    );
  }
  void preventAutoHideAsync();
  registerRootComponent(App);
}
