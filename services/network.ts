import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { AppState } from "react-native";
import { createStore, type StoreApi } from "zustand/vanilla";
import { AppError } from "@/domain/app-error";

export type Network = StoreApi<{ isConnected: boolean }>;

export function createNetwork(): Network {
  const network = createStore(() => ({ isConnected: true }));
  const setNetworkState = (state: NetworkState): void =>
    network.setState({ isConnected: state.isConnected !== false });
  const refreshState = (): void => void getNetworkStateAsync().then(setNetworkState);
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
