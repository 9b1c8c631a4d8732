import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useState,
} from "react";
import { I18nextProvider } from "react-i18next";
import { type Device, openDevice } from "@/services/device";
import type { AppPorts } from "@/types/ports";

const DeviceContext = createContext<Device | null>(null);

export function DeviceProvider({
  ports,
  children,
}: PropsWithChildren<{ ports: AppPorts }>): ReactNode {
  const [device, setDevice] = useState<Device | null>(null);
  useEffect(() => {
    void openDevice(ports).then(setDevice);
  }, [ports]);

  if (!device) return null;
  return (
    <DeviceContext value={device}>
      <I18nextProvider i18n={device.i18n}>{children}</I18nextProvider>
    </DeviceContext>
  );
}

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (!device) throw new Error("useDevice requires a DeviceProvider");
  return device;
}
