import * as Location from "expo-location";
import { fixOf, type Gps, type PositionPermission } from "./gps.types";

function stateOf({ granted, status }: Location.LocationPermissionResponse): PositionPermission {
  if (granted) return "granted";
  return status === Location.PermissionStatus.DENIED ? "denied" : "unasked";
}

export const gps: Gps = {
  permission: async () => stateOf(await Location.getForegroundPermissionsAsync()),
  ask: async () => stateOf(await Location.requestForegroundPermissionsAsync()),
  watch(onFix) {
    // With any distance interval, someone standing still gets no fixes.
    const options = { accuracy: Location.Accuracy.Highest, timeInterval: 1000, distanceInterval: 0 };
    const start = (mayShowUserSettingsDialog: boolean): Promise<Location.LocationSubscription> =>
      Location.watchPositionAsync({ ...options, mayShowUserSettingsDialog }, (reading) =>
        onFix(fixOf(reading)),
      );
    // Android offers to switch on location by Wi-Fi and rejects on a "no", though the GPS alone would do.
    // iOS rejects when location is switched off, which listeners see as having no fix.
    const watching = start(true)
      .catch(() => start(false))
      .catch(() => null);
    return () => void watching.then((subscription) => subscription?.remove());
  },
};
