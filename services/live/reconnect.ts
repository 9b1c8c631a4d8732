import { disableNetwork, enableNetwork, type Firestore } from "firebase/firestore";
import { ignoreError } from "../ignore-error";
import type { Network } from "../network";

/** Firestore gets no network events on React Native, and would wait out a backoff of up to 90 s. */
export function reconnectWithNetwork(firestore: Firestore, network: Network): void {
  network.subscribe(({ isConnected }) => {
    if (isConnected)
      disableNetwork(firestore)
        .then(() => enableNetwork(firestore))
        .catch(ignoreError);
  });
}
