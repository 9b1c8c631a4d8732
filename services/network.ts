import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { AppState } from "react-native";
import { createStore, type StoreApi } from "zustand/vanilla";
import { AppError } from "@/domain/app-error";
import { ignoreError } from "./ignore-error";

export type Network = StoreApi<{ isConnected: boolean }>;

export function createNetwork(): Network {
  const network = createStore(() => ({ isConnected: true }));
  function setNetworkState(state: NetworkState): void {
    const isConnected = state.isConnected !== false;
    // Android also reports each change of signal quality, which must not cancel retry delays.
    if (isConnected !== network.getState().isConnected) network.setState({ isConnected });
  }
  const refreshState = (): void => void getNetworkStateAsync().then(setNetworkState, ignoreError);
  refreshState();
  addNetworkStateListener(setNetworkState);
  // A suspended app misses network events.
  AppState.addEventListener("change", refreshState);
  return network;
}

export function assertConnected(network: Network): void {
  if (!network.getState().isConnected)
    throw new AppError("offline", "the device has no connection");
}
