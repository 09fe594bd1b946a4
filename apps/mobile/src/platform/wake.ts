import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

// NetInfo would otherwise probe a third party's address. Our own requests are the only test that counts.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tells when a request is worth trying again: the network is back, or the app is in front again. */
export function onWake(listener: () => void): () => void {
  let connected: boolean | null = null;
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected && connected === false) listener();
    connected = isConnected;
  });
  const appState = AppState.addEventListener("change", (state) => {
    if (state === "active") listener();
  });
  return () => {
    stopNetwork();
    appState.remove();
  };
}
