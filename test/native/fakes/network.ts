const listeners = new Set();
let state = { isConnected: true };

export function resetNetwork() {
  listeners.clear();
  setConnected(true);
}

/** Emits an event even if nothing changed, as Android does when the signal quality changes. */
export function setConnected(isConnected) {
  state = { isConnected };
  for (const listener of listeners) listener(state);
}

export const getNetworkStateAsync = async () => state;
export const addNetworkStateListener = (listener) => listeners.add(listener);
